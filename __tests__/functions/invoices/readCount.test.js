import {countDocumentReads} from '~dev/countDocumentReads';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  sendTestInvoice,
} from '~support/invoices';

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
