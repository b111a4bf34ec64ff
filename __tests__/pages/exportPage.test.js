import {buffer} from 'node:stream/consumers';
import {getExportUrl} from '~domain/archive/jobs';
import {MB} from '~domain/limits';
import {createTestArchiveItem, extractZip, runTestJob} from '~support/archive';
import {
  createBrowserPage,
  findAccessibilityViolations,
  getVisibleText,
} from '~support/browser';
import {createInvoiceFixture} from '~support/invoices';
import {startHttpServer, TEST_TIME} from '~support/server';

let fixture;
let item;
let job;
let url;

beforeAll(async () => {
  fixture = await createInvoiceFixture({name: 'Smith & Sons <Ltd>'});
  item = await createTestArchiveItem(fixture, {byteLength: 11 * MB});
  job = await runTestJob(fixture, 'exportArchive');
  url = getExportUrl(await startHttpServer(fixture.context), job);
});

afterEach(() => fixture.context.clock.setTime(TEST_TIME));

test('downloads a ZIP above the 10 MB response limit in ranges', async () => {
  const {page} = await createBrowserPage();
  await page.goto(url);
  const responseLengths = [];
  page.on('response', response => {
    if (response.url() === `${url}/zip`) {
      responseLengths.push(Number(response.headers()['content-length']));
    }
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button').click(),
  ]);

  const files = extractZip(await buffer(await download.createReadStream()));
  expect(files['2026/03/INV-1001.pdf'].equals(item.bytes)).toBe(true);
  expect(responseLengths).toEqual([8 * MB, job.byteLength - 8 * MB]);
  expect(download.suggestedFilename()).toBe(
    'Smith & Sons -Ltd- archive 2027-03-15.zip',
  );
});

test('reports a failed range request', async () => {
  const {page} = await createBrowserPage();
  await page.goto(url);
  fixture.context.clock.setTime(job.expiresAt);

  await page.getByRole('button').click();
  await page.getByRole('button', {disabled: false}).waitFor();

  expect(await getVisibleText(page)).toContain('The download stopped.');
});

test('has no accessibility violations', async () => {
  const {page} = await createBrowserPage();
  await page.goto(url);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test.each(['', '/zip'])(
  'answers path %j with the expiry page from expiresAt',
  async path => {
    fixture.context.clock.setTime('2027-03-16T15:00:00Z');

    const response = await fetch(url + path);

    expect(response.status).toBe(410);
    expect(await response.text()).toContain('This link has expired');
  },
);

test('answers an unknown token with 404', async () => {
  expect((await fetch(`${url}x/zip`)).status).toBe(404);
});
