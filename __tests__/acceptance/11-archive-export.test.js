import {launchAppAs, server} from '~support/app';
import {extractZip, readStoredFile} from '~support/archive';
import {openDrawerScreen, pressDownload} from '~support/archiveScreens';
import {listTestRecords} from '~support/server';
import {createTwoYearBusiness} from '~support/twoYearBusiness';

test('Export All yields a ZIP with every PDF in year/month directories', async () => {
  const fixture = await createTwoYearBusiness(server);
  const app = await launchAppAs(fixture.owner);
  await openDrawerScreen(app, 'Archive');

  await app.press('Export All');
  const {bytes} = await pressDownload(app, 'Download');

  const files = extractZip(bytes);
  const items = await listTestRecords(
    server,
    'archiveItems',
    fixture.business.id,
  );
  items.sort((first, second) => first.paidDate.localeCompare(second.paidDate));
  expect(Object.keys(files)).toEqual([
    '2024/03/INV-1001 Maria Lopez.pdf',
    '2024/06/INV-1002 =SUM(A1).pdf',
    '2024/09/INV-1003 Maria Lopez (reopened).pdf',
    '2025/02/INV-1005 Zoë Nguyễn.pdf',
  ]);
  expect(Object.values(files)).toEqual(
    await Promise.all(items.map(item => readStoredFile(fixture, item))),
  );
}, 120000);
