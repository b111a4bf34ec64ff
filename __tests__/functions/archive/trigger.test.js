import {PROJECT_ID} from '~dev/addresses';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';
import {createTestContext, getTestRecord, waitForValue} from '~support/server';
import '~support/retryEmulatorFaults';

test('the Firestore trigger archives a paid invoice', async () => {
  const context = createTestContext({projectId: PROJECT_ID});
  const fixture = await createInvoiceFixture({}, context);
  const invoice = await createSentInvoice(fixture);

  await recordTestPayment(fixture, invoice);

  // Polls, because the end of a listener can fail another test's commit in the emulator.
  const archiveItem = await waitForValue('archive item', () =>
    getTestRecord(context, 'archiveItems', invoice.id),
  );
  expect(archiveItem).toMatchObject({fileName: 'INV-1001 Maria Lopez.pdf'});
});
