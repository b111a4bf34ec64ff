import {randomUUID} from 'node:crypto';
import {
  addDaysToDate,
  getLocalDate,
} from '../../functions/domain/dates/calendar.js';
import {markDocumentViewed} from '../../functions/src/pages/markDocumentViewed.js';
import {
  approveQuote,
  declineQuote,
} from '../../functions/src/quotes/clientReplies.js';
import {BUSINESS} from './business.js';
import {CLIENTS} from './clients.js';
import {JOBS} from './jobs.js';
import {createOwnerRecord, runOwnerOperation} from './operations.js';
import {renderSignature} from './signature.js';

const VALIDITY_DAYS = 30;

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

function createDraft(context, {quoteId, client, job}) {
  const today = getLocalDate(context.clock.now(), BUSINESS.timeZone);
  return createOwnerRecord(context, 'quotes', {
    ...JOBS[job],
    id: quoteId,
    clientId: CLIENTS[client].id,
    validUntil: addDaysToDate(today, VALIDITY_DAYS),
  });
}

async function sendDepositInvoice(context, {quoteId}) {
  const {invoiceId} = await runOwnerOperation(
    context,
    'createProgressInvoice',
    {
      quoteId,
      invoiceId: randomUUID(),
      portion: {unit: 'percent', value: 30},
    },
  );
  const draft = await context.db.doc(`invoices/${invoiceId}`).get();
  await runOwnerOperation(context, 'sendInvoice', {
    invoiceId,
    requestId: randomUUID(),
    delivery: 'email',
    expectedContent: draft.data(),
  });
}

const QUOTE_ACTIONS = {
  drafted: createDraft,
  sent: async (context, {quoteId}) =>
    runOwnerOperation(context, 'sendQuote', {
      quoteId,
      requestId: randomUUID(),
      delivery: 'email',
      expectedContent: (await context.db.doc(`quotes/${quoteId}`).get()).data(),
    }),
  viewed: (context, {quoteId}) =>
    markDocumentViewed(context, {kind: 'quote', documentId: quoteId}),
  declined: (context, {quoteId}) =>
    declineQuote(context, {
      quoteId,
      revision: 1,
      reason: 'We’re putting this off until the kitchen remodel.',
    }),
  approved: async (context, {quoteId, client}) =>
    approveQuote(context, {
      quoteId,
      revision: 1,
      name: CLIENTS[client].name,
      signature: await renderSignature(),
    }),
  depositInvoiced: sendDepositInvoice,
  converted: (context, {quoteId}) =>
    runOwnerOperation(context, 'convertQuoteToInvoice', {quoteId}),
};

export const QUOTE_STEPS = QUOTE_HISTORY.flatMap(
  ({client, job, ...actionDays}) => {
    const quote = {client, job, quoteId: randomUUID()};
    return Object.entries(actionDays).map(([action, daysAgo]) => ({
      daysAgo,
      run: context => QUOTE_ACTIONS[action](context, quote),
    }));
  },
);
