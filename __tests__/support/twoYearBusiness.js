import {createFakeClock} from '~dev/fakes/clock';
import {getEpochMs} from '~domain/dates/calendar';
import {archiveInvoice} from '~server/archive/archiveInvoice';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createTestLineItem,
  recordTestPayment,
  reverseTestPayment,
  sendTestInvoice,
  voidTestInvoice,
} from './invoices';
import {createTestClient, createTestContext, updateTestRecord} from './server';

function getLocalTime(date, time = '12:00') {
  return getEpochMs(date, time, 'America/Chicago');
}

/** In number order. Each total is `subtotal` plus 10% tax. */
const INVOICES = [
  {
    clientName: 'Maria Lopez',
    subtotal: 100000,
    issueDate: '2024-03-10',
    payments: [
      {amount: 30000, method: 'cash', paidAt: getLocalTime('2024-02-20')},
      {
        amount: 80000,
        method: 'check',
        paidAt: getLocalTime('2024-03-31', '23:30'),
      },
    ],
  },
  {
    clientName: '=SUM(A1)',
    subtotal: 50000,
    issueDate: '2024-06-01',
    payments: [
      {
        amount: 55000,
        paidAt: getLocalTime('2024-06-05'),
        processorFields: {
          method: 'online',
          feeAmount: 275,
          processorRef: 'pi_1',
          refunds: [
            {
              id: 're_1',
              amount: 5000,
              feeAmount: 0,
              refundedAt: getLocalTime('2024-07-02'),
            },
            {
              id: 're_2',
              amount: 10000,
              feeAmount: 0,
              refundedAt: getLocalTime('2025-01-10'),
            },
          ],
        },
      },
    ],
  },
  {
    clientName: 'Maria Lopez',
    subtotal: 20000,
    issueDate: '2024-09-01',
    payments: [
      {amount: 22000, paidAt: getLocalTime('2024-09-02'), isReversed: true},
    ],
  },
  {
    clientName: 'Zoë Nguyễn',
    subtotal: 70000,
    issueDate: '2024-10-01',
    isVoid: true,
  },
  {
    clientName: 'Zoë Nguyễn',
    subtotal: 40000,
    issueDate: '2024-11-01',
    payments: [
      {
        amount: 14000,
        method: 'transfer',
        paidAt: getLocalTime('2024-12-31', '23:30'),
      },
      {amount: 30000, method: 'transfer', paidAt: getLocalTime('2025-02-03')},
    ],
  },
  {
    clientName: 'Maria Lopez',
    subtotal: 60000,
    issueDate: '2025-05-01',
    dueDate: '2099-01-01',
    payments: [
      {amount: 16000, method: 'check', paidAt: getLocalTime('2025-05-02')},
    ],
  },
];

async function createPayment(
  fixture,
  invoice,
  {isReversed, processorFields, ...fields},
) {
  const payment = await recordTestPayment(fixture, invoice, fields);
  if (isReversed) {
    await archiveInvoice(fixture.context, invoice);
    await reverseTestPayment(fixture, payment);
  }
  if (processorFields) {
    await updateTestRecord(
      fixture.context,
      'payments',
      payment.id,
      processorFields,
    );
  }
}

async function createInvoice(
  fixture,
  {subtotal, issueDate, dueDate = issueDate, payments = [], isVoid},
) {
  const invoice = await createDraftInvoice(fixture, {
    dueDate,
    lineItems: [createTestLineItem({unitPrice: subtotal, taxable: true})],
  });
  const clock = createFakeClock(getLocalTime(issueDate));
  await sendTestInvoice(
    {...fixture, context: {...fixture.context, clock}},
    invoice,
    {delivery: 'link'},
  );
  for (const payment of payments) {
    await createPayment(fixture, invoice, payment);
  }
  if (isVoid) {
    await voidTestInvoice(fixture, invoice);
  }
}

/** Returns an invoice fixture whose business has INVOICES and one draft. */
export async function createTwoYearBusiness(context = createTestContext()) {
  const fixture = await createInvoiceFixture({}, context);
  const clientsByName = {[fixture.client.name]: fixture.client};
  for (const {clientName: name, ...fields} of INVOICES) {
    clientsByName[name] ??= await createTestClient(context, fixture.business, {
      name,
    });
    await createInvoice({...fixture, client: clientsByName[name]}, fields);
  }
  await createDraftInvoice(fixture);
  return fixture;
}
