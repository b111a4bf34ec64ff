import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {gzipSync} from 'node:zlib';
import express from 'express';
import * as logger from 'firebase-functions/logger';
import sharp from 'sharp';
import {KB} from '~domain/limits';
import {writeFile} from '~server/files/fileStorage';
import {getMediaUrl} from '~server/files/mediaUrls';
import {createHttpApp} from '~server/http/createHttpApp';
// Transformed at load time, so that it does not count against a page's timeout.
import '~server/pdf/renderDocumentPdf';
import {
  createBrowserPage,
  findAccessibilityViolations,
  getVisibleText,
} from '~support/browser';
import {
  createInvoiceFixture,
  createSentInvoice,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  createTestContext,
  startHttpServer,
  updateTestRecord,
} from '~support/server';
import {registerCleanup} from '~support/server/cleanup';

jest.mock('firebase-functions/logger');

const context = createTestContext();

// Under a path prefix, as on cloudfunctions.net.
beforeAll(async () => {
  const server = express()
    .use('/prefix', createHttpApp(context))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  context.config.serverUrl = `http://127.0.0.1:${server.address().port}/prefix`;
});

async function createPublicInvoice(businessOverrides) {
  const fixture = await createInvoiceFixture(businessOverrides, context);
  const invoice = await createSentInvoice(fixture, {
    lineItems: [createTestLineItem({taxable: true})],
  });
  return {
    fixture,
    invoice,
    url: `${context.config.serverUrl}/i/${invoice.publicToken}`,
  };
}

/** Returns the `id` and `logoUrl` of a business whose logo is 8 px wide. */
async function storeLogo() {
  const businessId = randomUUID();
  const image = sharp({
    create: {width: 8, height: 8, channels: 3, background: 'teal'},
  });
  const file = await writeFile(
    context.db,
    {id: randomUUID(), businessId, purpose: 'logo', contentType: 'image/png'},
    await image.png().toBuffer(),
  );
  return {id: businessId, logoUrl: getMediaUrl(file.id)};
}

/** Opens an invoice that has no `viewedAt`, and waits for the script's POST. */
async function openInvoicePage(url) {
  const {page, errors} = await createBrowserPage();
  await Promise.all([page.waitForResponse(`${url}/viewed`), page.goto(url)]);
  return {page, errors};
}

describe('content', () => {
  test('displays the balance and the payment instructions', async () => {
    const {url} = await createPublicInvoice({
      paymentInstructions: 'Pay Smith & Sons <Ltd>',
    });

    const {page} = await openInvoicePage(url);

    expect(await getVisibleText(page)).toContain(
      'Balance due $220.00 HOW TO PAY Pay Smith & Sons <Ltd>',
    );
  });

  test('displays the receipt once paid', async () => {
    const {fixture, invoice, url} = await createPublicInvoice({
      paymentInstructions: 'Pay by check',
    });
    await recordTestPayment(fixture, invoice);

    const {page} = await openInvoicePage(url);

    expect(await getVisibleText(page)).toContain(
      'Balance due $0.00 RECEIPT $220.00 · Paid by cash on Mar 15, 2027 Download PDF',
    );
  });

  test('is unchanged by later edits to the tax rate and the client', async () => {
    const {invoice, url} = await createPublicInvoice();
    await updateTestRecord(context, 'businesses', invoice.businessId, {
      taxRatePct: 20,
    });
    await updateTestRecord(context, 'clients', invoice.clientId, {
      address: '1 New Road',
    });

    const {page} = await openInvoicePage(url);

    expect(await getVisibleText(page)).toMatch(
      /18 Oak Street.*Sales tax 10% \$20\.00/,
    );
  });

  test('loads its styles, fonts and logo without a console error', async () => {
    const {url} = await createPublicInvoice(await storeLogo());

    const {page, errors} = await openInvoicePage(url);

    expect(
      await page.evaluate(
        'document.fonts.load("1em Poppins").then(faces => faces.length)',
      ),
    ).toBe(1);
    expect(await page.evaluate('document.images[0].naturalWidth')).toBe(8);
    expect(errors).toEqual([]);
  });

  test('has no axe violation', async () => {
    const {url} = await createPublicInvoice();

    const {page} = await openInvoicePage(url);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });

  test('is smaller than 30 KB compressed', async () => {
    const {url} = await createPublicInvoice();

    const html = await (await fetch(url)).text();

    expect(gzipSync(html).length).toBeLessThan(30 * KB);
  });

  test('downloads the PDF under a safe file name', async () => {
    const {url} = await createPublicInvoice({invoicePrefix: 'INV/27/'});
    const {page} = await openInvoicePage(url);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', {name: 'Download PDF'}).click(),
    ]);

    expect(download.suggestedFilename()).toBe('Invoice INV-27-1001.pdf');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});

describe('viewed', () => {
  test('is not set by a GET', async () => {
    const {fixture, invoice, url} = await createPublicInvoice();

    await Promise.all(['', '/pdf', '/viewed'].map(path => fetch(url + path)));

    expect(await reloadInvoice(fixture, invoice)).toEqual({
      ...invoice,
      status: 'sent',
    });
  });

  test('is set by the script, without changing updatedAt', async () => {
    const {fixture, invoice, url} = await createPublicInvoice();
    context.clock.advanceTime(1000);

    await openInvoicePage(url);

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      status: 'viewed',
      viewedAt: context.clock.now(),
      updatedAt: invoice.updatedAt,
    });
  });

  test('keeps the first viewedAt', async () => {
    const {fixture, invoice, url} = await createPublicInvoice();
    const expectedViewedAt = context.clock.now();
    await fetch(`${url}/viewed`, {method: 'POST'});
    context.clock.advanceTime(1000);

    await fetch(`${url}/viewed`, {method: 'POST'});

    expect((await reloadInvoice(fixture, invoice)).viewedAt).toBe(
      expectedViewedAt,
    );
  });

  test('does not replace status partial', async () => {
    const {fixture, invoice, url} = await createPublicInvoice();
    await recordTestPayment(fixture, invoice, {amount: 100});

    await fetch(`${url}/viewed`, {method: 'POST'});

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      status: 'partial',
      viewedAt: context.clock.now(),
    });
  });
});

describe('headers', () => {
  test('forbid inline code, indexing, referrers and caching on a page', async () => {
    const {url} = await createPublicInvoice();

    const headers = Object.fromEntries((await fetch(url)).headers);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none'.*script-src 'self';style-src 'nonce-\w{32}'$/,
      ),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test.each([
    ['reportView.js', 'public, max-age=600'],
    [
      'fonts/poppins-latin-400-normal.woff2',
      'public, max-age=31536000, immutable',
    ],
  ])('cache %s as %j', async (path, expectedCacheControl) => {
    const {headers} = await fetch(`${context.config.serverUrl}/assets/${path}`);

    expect(headers.get('cache-control')).toBe(expectedCacheControl);
  });

  test('allow another origin to embed the logo', async () => {
    const {url} = await createPublicInvoice(await storeLogo());

    const {headers} = await fetch(`${url}/logo`);

    expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  });
});

describe('message page', () => {
  test.each(['', '/pdf'])(
    'responds 410 at path %j of a void invoice',
    async path => {
      const {fixture, invoice, url} = await createPublicInvoice();
      await voidTestInvoice(fixture, invoice);
      const {page} = await createBrowserPage();

      const response = await page.goto(url + path);

      expect(response.status()).toBe(410);
      expect(await getVisibleText(page)).toBe(
        'Invoice INV-1001 is void Reyes Plumbing cancelled it, so there is nothing to pay on it. (512) 555-0100 · office@example.com',
      );
    },
  );

  test.each([
    '/i/unknown',
    '/i/unknown/pdf',
    '/i/%E0%A4%A',
    '/i/a%2Fb',
    '/i',
    '/',
  ])('responds 404 at %s', async path => {
    const response = await fetch(context.config.serverUrl + path);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('<h1>This link doesn’t work</h1>');
  });

  test('responds 404 for a logoUrl of another business', async () => {
    const {logoUrl} = await storeLogo();
    const {url} = await createPublicInvoice({logoUrl});

    expect((await fetch(`${url}/logo`)).status).toBe(404);
  });

  test('responds 500 and logs the error when Firestore fails', async () => {
    const error = new Error('Firestore is unavailable');
    const db = {
      collection: () => {
        throw error;
      },
    };
    const serverUrl = await startHttpServer({...context, db, config: {}});

    const response = await fetch(`${serverUrl}/i/token`);

    expect(response.status).toBe(500);
    expect(await response.text()).toContain('<h1>Something went wrong</h1>');
    expect(logger.error).toHaveBeenCalledWith(
      'GET request for a client page failed',
      error,
    );
  });
});
