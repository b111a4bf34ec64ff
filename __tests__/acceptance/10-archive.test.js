import {launchAppAs, server} from '~support/app';
import {openDrawerScreen, pressDownload} from '~support/archiveScreens';
import {createInvoiceFixture} from '~support/invoices';
import {extractPdfText} from '~support/pdf';

test('a paid invoice is archived under its year and month, and downloads', async () => {
  const {owner} = await createInvoiceFixture({}, server);
  const app = await launchAppAs(owner);

  await app.press('New invoice');
  await app.press(/^Client,/);
  await app.press(/Maria Lopez/);
  await app.press('Add line');
  await app.enterText('Description', 'Replace water heater');
  await app.enterText('Unit price', '200');
  await app.press('Done');
  await app.findByLabelText('Total, $220.00');
  await app.press('Send');
  await app.press('Send email');
  await app.press('Record payment');
  await app.pickDate(/^Paid on/, '2025-12-30');
  await app.press('Save payment');
  await app.findByText('Paid in full');
  await app.press('Back');

  await openDrawerScreen(app, 'Archive');
  await app.findByLabelText('2025, 1 PDF');
  await app.press('December 2025, 1 PDF');
  const {fileName, bytes} = await pressDownload(app, 'Download INV-1001');

  expect(fileName).toBe('INV-1001 Maria Lopez.pdf');
  expect(extractPdfText(bytes)).toMatch(/Replace water heater.*\$220\.00/s);
}, 120000);
