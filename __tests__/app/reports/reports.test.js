import {launchAppAs, server} from '~support/app';
import {extractZip} from '~support/archive';
import {openDrawerScreen, pressDownload} from '~support/archiveScreens';
import {extractPdfText} from '~support/pdf';
import {createTwoYearBusiness} from '~support/twoYearBusiness';

let fixture;
let app;

beforeAll(async () => {
  fixture = await createTwoYearBusiness(server);
});

beforeEach(async () => {
  app = await launchAppAs(fixture.owner);
});

async function openReport(startDate, endDate) {
  await openDrawerScreen(app, 'Reports');
  await app.press(/\d{4} – /);
  await app.press('Custom range');
  await app.pickDate(/^From,/, startDate);
  await app.pickDate(/^To,/, endDate);
  await app.press('Show report');
}

test('shows the same figures on Home, in Reports, in the confirmation and in the pack', async () => {
  await app.findByLabelText(/^Outstanding, \$720\.00,/);
  await app.findByText('$220.00 past due');

  await openReport('2025-01-01', '2025-12-31');
  await app.findByLabelText('Revenue, $360.00');
  await app.findByLabelText('Outstanding today, $720.00, $220.00 overdue');

  await openDrawerScreen(app, 'Archive');
  await app.press('Close 2025');
  await app.findByLabelText('Revenue received, $360.00');
  await app.findByLabelText('Unpaid at year end, $720.00');
  await app.press('Close the year');

  const {bytes} = await pressDownload(app, 'Download 2025 year-close pack');
  expect(extractPdfText(extractZip(bytes)['Revenue summary 2025.pdf'])).toMatch(
    /Revenue received\s+\$360\.00.*Unpaid at year end\s+\$720\.00/s,
  );
}, 120000);

test('opens the payments behind a month while offline', async () => {
  await openReport('2024-01-01', '2025-12-31');
  await app.findByLabelText('Revenue, $2,100.00');
  app.device.network.setMode('offline');

  await app.press('July 2024, -$50.00');

  expect(
    await app.findByText('Jul 2, 2024 · INV-1002 · Refund'),
  ).toBeOnTheScreen();
});

test('opens the payments behind a top client', async () => {
  await openReport('2024-01-01', '2024-12-31');

  await app.press(/Zoë Nguyễn/);

  await app.findByText('Dec 31, 2024 · INV-1005 · Transfer');
  expect(app.getAllByText(/INV-/)).toHaveLength(1);
});

test('opens the invoices behind an aging bucket', async () => {
  await openDrawerScreen(app, 'Reports');

  await app.press('Over 90 days overdue, $220.00');

  await app.findByText(/INV-1003/);
  expect(app.getAllByText(/INV-/)).toHaveLength(1);
});
