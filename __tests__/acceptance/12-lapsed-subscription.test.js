import {launchAppAs, server} from '~support/app';
import {extractZip} from '~support/archive';
import {pressDownload} from '~support/archiveScreens';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';
import {extractPdfText} from '~support/pdf';
import {updateTestRecord} from '~support/server';

test('a lapsed subscription blocks a new quote, but not the archive or its export', async () => {
  const fixture = await createInvoiceFixture({}, server);
  await recordTestPayment(fixture, await createSentInvoice(fixture), {
    paidAt: Date.parse('2025-05-20T17:00Z'),
  });
  await updateTestRecord(server, 'businesses', fixture.business.id, {
    subscriptionActive: false,
  });
  const app = await launchAppAs(fixture.owner);

  await app.press('New quote');
  expect(await app.findByText('One plan. Every tool.')).toBeOnTheScreen();

  await app.press(/Your archive stays available/);
  await app.press('May 2025, 1 PDF');
  await app.press(/INV-1001 · Maria Lopez/);
  const {uri} = (await app.findByTestId('PdfView')).props;
  expect(extractPdfText(app.device.fileStore.readBytes(uri))).toContain(
    'INV-1001',
  );

  await app.press('Back');
  await app.press('Export All');
  const {bytes} = await pressDownload(app, 'Download');
  expect(Object.keys(extractZip(bytes))).toEqual([
    '2025/05/INV-1001 Maria Lopez.pdf',
  ]);
}, 120000);
