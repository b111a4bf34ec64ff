import {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {sumBy} from '~domain/collections';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  sendTestInvoice,
} from '~support/invoices';

/** Firestore bills a query without results as one read. */
async function countDocumentReads(sendRequest) {
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  await sendRequest();
  const results = await Promise.all(
    spies.flatMap(spy => spy.mock.results.map(({value}) => value)),
  );
  jest.restoreAllMocks();
  return sumBy(results.flat(), snapshot => snapshot.size || 1);
}

test.each([0, 10])(
  'a send and a payment have fixed read counts with %i other invoices',
  async invoiceCount => {
    const fixture = await createInvoiceFixture();
    for (let index = 0; index < invoiceCount; index += 1) {
      await recordTestPayment(fixture, await createSentInvoice(fixture));
    }
    const invoice = await createDraftInvoice(fixture);

    expect(
      await countDocumentReads(() => sendTestInvoice(fixture, invoice)),
    ).toBe(8);
    expect(
      await countDocumentReads(() => recordTestPayment(fixture, invoice)),
    ).toBe(6);
  },
);
