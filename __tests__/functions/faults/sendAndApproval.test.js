import {HOUR_MS} from '~domain/dates/durations';
import {deliverDueMail} from '~server/mail/deliverDueMail';
import {deliverMailJob} from '~server/mail/deliverMailJob';
import {approveQuote} from '~server/quotes/approveQuote';
import {
  countDistinctEmails,
  listFileNames,
  readLedger,
} from '~support/businessState';
import {
  expectRecoveryFromEachFault,
  FAULT_TEST_TIMEOUT_MS,
} from '~support/faultInjection';
import {
  createDraftInvoice,
  createInvoiceFixture,
  reloadInvoice,
  sendTestInvoice,
} from '~support/invoices';
import {reloadBusiness} from '~support/onlinePayments';
import {
  createDraftQuote,
  createSentQuote,
  reloadQuote,
  sendTestQuote,
  signTestQuote,
} from '~support/quotes';
import {createTestSignature} from '~support/signatures';

jest.mock('firebase-functions/logger');
jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

const REQUEST = {requestId: 'request-1'};

async function createDocumentFixture(createDocument) {
  const fixture = await createInvoiceFixture();
  return {...fixture, document: await createDocument(fixture)};
}

async function readQuoteState(fixture) {
  const {
    number,
    status,
    revision,
    emails = [],
  } = await reloadQuote(fixture, fixture.document);
  return {
    number,
    status,
    revision,
    nextQuoteNumber: (await reloadBusiness(fixture)).nextQuoteNumber,
    emailKinds: emails.map(entry => entry.kind),
    fileNames: await listFileNames(fixture),
  };
}

test('a retried sendInvoice consumes one number and delivers one email', () =>
  expectRecoveryFromEachFault(
    {
      createFixture: () => createDocumentFixture(createDraftInvoice),
      async runSteps(fixture) {
        const {context, document} = fixture;
        await sendTestInvoice(fixture, document, REQUEST);
        await deliverMailJob(context, {id: `${document.id}_request-1`});
      },
      async retrySteps(fixture) {
        await sendTestInvoice(fixture, fixture.document, REQUEST);
        fixture.context.clock.advanceTime(HOUR_MS);
        await deliverDueMail(fixture.context);
      },
      readState: async fixture => ({
        ...(await readLedger(fixture)),
        emails: (await reloadInvoice(fixture, fixture.document)).emails,
        emailCount: countDistinctEmails(fixture),
      }),
    },
    {
      nextNumber: 1002,
      invoices: [
        {number: 'INV-1001', status: 'sent', amountPaid: 0, paymentSum: 0},
      ],
      emails: [expect.objectContaining({status: 'sent'})],
      emailCount: 1,
    },
  ));

const FIRST_QUOTE = {number: 'Q-1001', nextQuoteNumber: 1002, revision: 1};

test('a retried sendQuote consumes one number and queues one email', () =>
  expectRecoveryFromEachFault(
    {
      createFixture: () => createDocumentFixture(createDraftQuote),
      runSteps: fixture => sendTestQuote(fixture, fixture.document, REQUEST),
      readState: readQuoteState,
    },
    {...FIRST_QUOTE, status: 'sent', emailKinds: ['document'], fileNames: []},
  ));

test('a retried approval by link stores one signature', async () => {
  const reply = {
    revision: 1,
    name: 'Maria Lopez',
    signature: await createTestSignature(),
  };

  await expectRecoveryFromEachFault(
    {
      createFixture: () => createDocumentFixture(createSentQuote),
      runSteps: ({context, document}) =>
        approveQuote(context, {...reply, quoteId: document.id}),
      readState: readQuoteState,
    },
    {
      ...FIRST_QUOTE,
      status: 'approved',
      emailKinds: [],
      fileNames: ['signature.png'],
    },
  );
});

test('a replayed in-person approval numbers, signs and emails a draft once', () =>
  expectRecoveryFromEachFault(
    {
      createFixture: () => createDocumentFixture(createDraftQuote),
      async runSteps(fixture) {
        const {status} = await signTestQuote(fixture, fixture.document);
        expect(status).not.toBe('rejected');
      },
      readState: readQuoteState,
    },
    {
      ...FIRST_QUOTE,
      status: 'approved',
      emailKinds: ['signed_copy'],
      fileNames: ['signature.png'],
    },
  ));
