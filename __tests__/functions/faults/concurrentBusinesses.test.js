import {HOUR_MS} from '~domain/dates/durations';
import {runArchiveJob} from '~server/archiveJobs/runArchiveJob';
import {approveQuote} from '~server/quotes/approveQuote';
import {runScheduledJobs} from '~server/scheduled/runScheduledJobs';
import {enqueueTestJob, extractZip, readStoredFile} from '~support/archive';
import {listFileNames, readLedger} from '~support/businessState';
import {
  createDraftInvoice,
  createInvoiceFixture,
  recordTestPayment,
  reloadInvoice,
  sendTestInvoice,
} from '~support/invoices';
import {runOwnerOperation} from '~support/onlinePayments';
import {createDraftQuote, sendTestQuote} from '~support/quotes';
import {createTestContext, listTestRecords, TEST_TIME} from '~support/server';
import {createTestSignature} from '~support/signatures';
import {
  buildTestSignOff,
  editTestWorkOrder,
  TEST_JOB_FIELDS,
} from '~support/workOrders';

const BUSINESS_COUNT = 20;
const FLOW_TIMEOUT_MS = 240000;

const context = createTestContext();
let fixtures;

/** Takes a quote of 22000 through approval and sign-off. */
async function createSignedOffJob(invoicePrefix) {
  const fixture = await createInvoiceFixture({invoicePrefix}, context);
  const quote = await createDraftQuote(fixture);
  await sendTestQuote(fixture, quote);
  await approveQuote(context, {
    quoteId: quote.id,
    revision: 1,
    name: 'Maria Lopez',
    signature: await createTestSignature(),
  });
  const {workOrderId} = await runOwnerOperation(
    fixture,
    'convertQuoteToWorkOrder',
    {
      ...TEST_JOB_FIELDS,
      clientId: fixture.client.id,
      quoteId: quote.id,
      start: TEST_TIME,
      end: TEST_TIME + HOUR_MS,
    },
  );
  const signOffResult = await editTestWorkOrder(
    {context, workOrder: {id: workOrderId}},
    fixture.owner,
    await buildTestSignOff(fixture),
  );
  expect(signOffResult).toEqual({status: 'applied'});
  return {...fixture, workOrderId};
}

async function sendJobInvoice(fixture) {
  const {workOrderId} = fixture;
  const {invoiceId} = await runOwnerOperation(
    fixture,
    'createWorkOrderInvoice',
    {workOrderId},
  );
  const invoice = await reloadInvoice(fixture, {id: invoiceId});
  await sendTestInvoice(fixture, invoice);
  return invoice;
}

/** Sends a second invoice, and records two payments for each. */
async function collectPayments(fixture, jobInvoice) {
  const directInvoice = await createDraftInvoice(fixture, {
    lineItems: jobInvoice.lineItems,
  });
  await sendTestInvoice(fixture, directInvoice);
  await Promise.all(
    [jobInvoice, directInvoice].map(async invoice => {
      await recordTestPayment(fixture, invoice, {amount: 2000});
      await recordTestPayment(fixture, invoice, {amount: 20000});
    }),
  );
}

/** On the emulator, a query in a transaction blocks the other businesses' writes. */
async function mapFixturesSerially(runStep) {
  const results = [];
  for (const fixture of fixtures) {
    results.push(await runStep(fixture));
  }
  return results;
}

beforeAll(async () => {
  fixtures = await Promise.all(
    Array.from({length: BUSINESS_COUNT}, (_, index) =>
      createSignedOffJob(`B${index}-`),
    ),
  );
  const jobInvoices = await mapFixturesSerially(sendJobInvoice);
  await Promise.all(
    fixtures.map((fixture, index) =>
      collectPayments(fixture, jobInvoices[index]),
    ),
  );
  // No trigger fires in this project. The second run simulates duplicate events.
  await Promise.all([runScheduledJobs(context), runScheduledJobs(context)]);
  const jobs = await mapFixturesSerially(fixture =>
    enqueueTestJob(fixture, 'exportArchive'),
  );
  await Promise.all(jobs.map(job => runArchiveJob(context, job)));
}, FLOW_TIMEOUT_MS);

/** Calls `assertBusiness(fixture, expectedNumbers)` for all businesses concurrently. */
function assertEachBusiness(assertBusiness) {
  return Promise.all(
    fixtures.map((fixture, index) =>
      assertBusiness(fixture, [`B${index}-1001`, `B${index}-1002`]),
    ),
  );
}

test('each business has consecutive numbers, and amountPaid equals its payments', () =>
  assertEachBusiness(async (fixture, numbers) => {
    expect(await readLedger(fixture)).toEqual({
      nextNumber: 1003,
      invoices: numbers.map(number => ({
        number,
        status: 'paid',
        amountPaid: 22000,
        paymentSum: 22000,
      })),
    });
  }));

test('each invoice is emailed once, to its own client', () =>
  assertEachBusiness(({client}, numbers) => {
    const subjects = context.mailer.sentMessages
      .filter(({to}) => to === client.email)
      .map(({subject}) => subject);

    expect(subjects.sort()).toEqual(
      numbers.map(number => `Invoice ${number} from Reyes Plumbing`),
    );
  }));

test('each paid invoice has one PDF', () =>
  assertEachBusiness(async (fixture, numbers) => {
    const fileNames = await listFileNames(fixture);

    expect(fileNames.filter(name => name.endsWith('.pdf'))).toEqual(
      numbers.map(number => `${number} Maria Lopez.pdf`),
    );
  }));

test('each concurrent export holds only the PDFs of its business', () =>
  assertEachBusiness(async (fixture, numbers) => {
    const [job] = await listTestRecords(
      context,
      'archiveJobs',
      fixture.business.id,
    );

    expect(Object.keys(extractZip(await readStoredFile(fixture, job)))).toEqual(
      numbers.map(number => `2027/03/${number} Maria Lopez.pdf`),
    );
  }));
