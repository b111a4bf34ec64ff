import {PROJECT_ID} from '~dev/addresses';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';
import {createTestContext} from '~support/server';

function waitForDocument(ref) {
  return new Promise((resolve, reject) => {
    const unsubscribe = ref.onSnapshot(snapshot => {
      if (snapshot.exists) {
        unsubscribe();
        resolve(snapshot.data());
      }
    }, reject);
  });
}

test('the Firestore trigger archives a paid invoice', async () => {
  const context = createTestContext({projectId: PROJECT_ID});
  const fixture = await createInvoiceFixture({}, context);
  const invoice = await createSentInvoice(fixture);

  await recordTestPayment(fixture, invoice);

  expect(
    await waitForDocument(context.db.doc(`archiveItems/${invoice.id}`)),
  ).toMatchObject({fileName: 'INV-1001 Maria Lopez.pdf'});
});
