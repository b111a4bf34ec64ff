import {randomUUID} from 'node:crypto';
import {approveQuote} from '../../functions/src/quotes/approveQuote.js';
import {declineQuote} from '../../functions/src/quotes/declineQuote.js';
import {CLIENTS} from './clients.js';
import {
  createDocumentSteps,
  DOCUMENT_ACTIONS,
  sendDocument,
} from './documents.js';
import {runOwnerOperation} from './operations.js';
import {renderSignature} from './signature.js';

/** Each number is the days before today of the action of that name. */
const QUOTE_HISTORY = [
  {client: 'sam', job: 'repipe', drafted: 64, sent: 64, viewed: 63},
  {
    client: 'owen',
    job: 'panel',
    drafted: 22,
    sent: 22,
    viewed: 21,
    declined: 19,
  },
  {
    client: 'grace',
    job: 'heater',
    drafted: 12,
    sent: 12,
    viewed: 12,
    approved: 11,
    converted: 2,
  },
  {
    client: 'juniper',
    job: 'lighting',
    drafted: 8,
    sent: 8,
    viewed: 7,
    approved: 6,
    depositInvoiced: 5,
  },
  {client: 'ben', job: 'drain', drafted: 5, sent: 5, viewed: 4, approved: 1},
  {client: 'nora', job: 'charger', drafted: 3, sent: 3, viewed: 2},
  {client: 'oakline', job: 'panel', drafted: 2, sent: 1},
  {client: 'priya', job: 'faucet', drafted: 1},
];

async function sendDepositInvoice(context, {id: quoteId, client}) {
  const {invoiceId} = await runOwnerOperation(
    context,
    'createProgressInvoice',
    {
      quoteId,
      invoiceId: randomUUID(),
      portion: {unit: 'percent', value: 30},
    },
  );
  await sendDocument(context, {kind: 'invoice', id: invoiceId, client});
}

const QUOTE_ACTIONS = {
  ...DOCUMENT_ACTIONS,
  declined: (context, {id: quoteId}) =>
    declineQuote(context, {
      quoteId,
      revision: 1,
      reason: 'We’re putting this off until the kitchen remodel.',
    }),
  approved: async (context, {id: quoteId, client}) =>
    approveQuote(context, {
      quoteId,
      revision: 1,
      name: CLIENTS[client].name,
      signature: await renderSignature(),
    }),
  depositInvoiced: sendDepositInvoice,
  converted: (context, {id: quoteId}) =>
    runOwnerOperation(context, 'convertQuoteToInvoice', {quoteId}),
};

export const QUOTE_STEPS = QUOTE_HISTORY.flatMap(entry =>
  createDocumentSteps('quote', entry, QUOTE_ACTIONS),
);
