import {gzipSync} from 'node:zlib';
import {PROJECT_ID} from '~dev/addresses';
import {sumBy} from '~domain/collections';
import {DAY_MS} from '~domain/dates/durations';
import {KB} from '~domain/limits';
import {
  createBrowserPage,
  findAccessibilityViolations,
  getVisibleText,
} from '~support/browser';
import {createInvoiceFixture} from '~support/invoices';
import {
  approveQuoteInBrowser,
  clickApprove,
  drawSignature,
  fillApprovalForm,
  getStrokePoints,
  openQuotePage,
  waitForApprovedState,
} from '~support/quotePage';
import {
  createSentQuote,
  reloadQuote,
  reviseTestQuote,
  sendTestQuote,
} from '~support/quotes';
import {
  createTestContext,
  startHttpServer,
  TEST_ADDRESSES,
} from '~support/server';
import '~support/retryEmulatorFaults';

async function createPublicQuote(businessOverrides) {
  const fixture = await createInvoiceFixture(businessOverrides);
  const serverUrl = await startHttpServer(fixture.context);
  const quote = await createSentQuote(fixture);
  return {fixture, quote, publicUrl: `${serverUrl}/q/${quote.publicToken}`};
}

async function openNewQuote(businessOverrides, pageOptions) {
  const publicQuote = await createPublicQuote(businessOverrides);
  return {
    ...publicQuote,
    ...(await openQuotePage(publicQuote.publicUrl, pageOptions)),
  };
}

function clickButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

function getFieldErrors(page) {
  return page.locator('.field-error:not(:empty)');
}

/** Returns the right edge of the strokes, as a fraction of the canvas's width. */
function measureStrokeEdge(page) {
  return page.locator('canvas').evaluate(canvas => {
    const {width, height} = canvas;
    const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
    const pixels = new Uint32Array(data.buffer);
    return (
      pixels.reduce(
        (maxX, pixel, index) => (pixel ? Math.max(maxX, index % width) : maxX),
        0,
      ) / width
    );
  });
}

describe('approve', () => {
  test.each(['A', 'B', 'C'])(
    'template %s passes axe before and after approval',
    async template => {
      const {page, errors} = await openNewQuote({template});
      expect(await findAccessibilityViolations(page)).toEqual([]);

      await fillApprovalForm(page, 'Maria Lopez');
      await clickApprove(page);
      await waitForApprovedState(page);

      expect(await findAccessibilityViolations(page)).toEqual([]);
      expect(errors).toEqual([]);
    },
  );

  test('succeeds through the Functions emulator', async () => {
    const {serverUrl} = TEST_ADDRESSES;
    const fixture = await createInvoiceFixture(
      {},
      createTestContext({projectId: PROJECT_ID}),
    );
    const quote = await createSentQuote(fixture);

    await approveQuoteInBrowser(
      `${serverUrl}/q/${quote.publicToken}`,
      'Maria Lopez',
    );

    expect(await reloadQuote(fixture, quote)).toMatchObject({
      status: 'approved',
      approvedName: 'Maria Lopez',
    });
  });

  test('displays the name and a signature drawn by touch', async () => {
    const {page} = await openNewQuote(
      {},
      {hasTouch: true, isMobile: true, deviceScaleFactor: 3},
    );
    await page.getByLabel('Your full name').fill('Smith & Sons <Ltd>');
    const session = await page.context().newCDPSession(page);
    for (const [index, point] of (await getStrokePoints(page)).entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [point],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await clickApprove(page);
    await waitForApprovedState(page);

    expect(await getVisibleText(page)).toContain(
      'APPROVED BY Smith & Sons <Ltd> Mar 15, 2027, 10:00 AM',
    );
    expect(
      await page
        .getByAltText('Signature')
        .evaluate(image => image.naturalWidth),
    ).toBeGreaterThan(200);
  });

  test('rescales the signature after a rotation', async () => {
    const {page} = await openNewQuote(
      {},
      {viewport: {width: 640, height: 320}},
    );
    await drawSignature(page);
    const expectedEdge = await measureStrokeEdge(page);

    await page.setViewportSize({width: 320, height: 640});
    await page.locator('canvas[width="572"]').waitFor();

    expect(expectedEdge).toBeGreaterThan(0.3);
    expect(await measureStrokeEdge(page)).toBeCloseTo(expectedEdge, 1);
  });

  test('keeps the form values after Decline and Back', async () => {
    const {page, fixture, quote} = await openNewQuote();
    await fillApprovalForm(page, 'Maria Lopez');

    await clickButton(page, 'Decline');
    await clickButton(page, 'Back');
    expect(await measureStrokeEdge(page)).toBeGreaterThan(0.3);
    await clickApprove(page);
    await waitForApprovedState(page);

    expect((await reloadQuote(fixture, quote)).approvedName).toBe(
      'Maria Lopez',
    );
  });
});

describe('errors', () => {
  test('requires a name, and a signature after Clear', async () => {
    const {page} = await openNewQuote();
    await drawSignature(page);
    await clickButton(page, 'Clear signature');

    await clickApprove(page);

    expect(await getFieldErrors(page).allInnerTexts()).toEqual([
      'Enter your full name',
      'Draw your signature in the box',
    ]);
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });

  test("displays the server's rejection of a single dot, and keeps the name", async () => {
    const {page} = await openNewQuote();
    await page.getByLabel('Your full name').fill('Maria Lopez');
    await page.locator('canvas').click();

    await clickApprove(page);

    expect(await getFieldErrors(page).innerText()).toBe(
      'Draw your signature in the box',
    );
    expect(await page.getByLabel('Your full name').inputValue()).toBe(
      'Maria Lopez',
    );
  });

  test('rejects an approval on a page left open past validUntil', async () => {
    const {page, fixture, quote} = await openNewQuote();
    await fillApprovalForm(page, 'Maria Lopez');
    fixture.context.clock.advanceTime(11 * DAY_MS);

    await clickApprove(page);

    expect(await page.getByRole('alert').innerText()).toContain(
      'This quote has expired',
    );
    expect(await findAccessibilityViolations(page)).toEqual([]);
    expect((await reloadQuote(fixture, quote)).approvedAt).toBeUndefined();
  });

  test('loads a newer revision with the name and without the signature', async () => {
    const {page, fixture, quote} = await openNewQuote();
    await fillApprovalForm(page, 'Maria Lopez');
    await sendTestQuote(
      fixture,
      await reviseTestQuote(fixture, quote, {notes: 'Permit included'}),
    );

    await clickApprove(page);
    await Promise.all([
      page.waitForEvent('load'),
      clickButton(page, 'Show latest quote'),
    ]);

    expect(await getVisibleText(page)).toContain('Permit included');
    expect(await page.getByLabel('Your full name').inputValue()).toBe(
      'Maria Lopez',
    );
    expect(await measureStrokeEdge(page)).toBe(0);
  });

  test.each([
    ['a failed request', route => route.abort()],
    ['a lost response', route => route.fetch().then(() => route.abort())],
    [
      'a gateway error',
      route => route.fulfill({status: 502, body: 'Bad Gateway'}),
    ],
  ])('retries with the same values after %s', async (_, handleRoute) => {
    const {page, fixture, quote} = await openNewQuote();
    await page.route('**/approve', handleRoute, {times: 1});
    await fillApprovalForm(page, 'Maria Lopez');

    await clickApprove(page);
    expect(await page.getByRole('alert').innerText()).toContain(
      'Check your connection',
    );
    await clickApprove(page);
    await waitForApprovedState(page);

    expect((await reloadQuote(fixture, quote)).approvedName).toBe(
      'Maria Lopez',
    );
  });
});

test('declines with a reason', async () => {
  const {page, fixture, quote} = await openNewQuote();

  await clickButton(page, 'Decline');
  await page.getByLabel('Your reason').fill('Over <b>budget</b>');
  await Promise.all([
    page.waitForEvent('load'),
    clickButton(page, 'Decline quote'),
  ]);

  expect(await getVisibleText(page)).toContain(
    'Quote declined Your reason: Over <b>budget</b>',
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);
  expect((await reloadQuote(fixture, quote)).status).toBe('declined');
});

test('displays an expired quote without the forms', async () => {
  const {fixture, publicUrl} = await createPublicQuote();
  fixture.context.clock.advanceTime(11 * DAY_MS);

  const {page} = await openQuotePage(publicUrl);

  expect(await getVisibleText(page)).toContain(
    'This quote has expired Ask Reyes Plumbing for an up-to-date quote. Download PDF',
  );
  expect(await page.locator('form').count()).toBe(0);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('sets the status to viewed from its script', async () => {
  const {fixture, quote, publicUrl} = await createPublicQuote();
  const {page} = await createBrowserPage();

  await Promise.all([page.waitForResponse('**/viewed'), page.goto(publicUrl)]);

  expect((await reloadQuote(fixture, quote)).status).toBe('viewed');
});

test('is smaller than 30 KB gzipped, including its scripts', async () => {
  const {publicUrl} = await createPublicQuote();
  const {page} = await createBrowserPage();
  const responses = [];
  page.on('response', response => responses.push(response));

  await page.goto(publicUrl);

  const bodies = await Promise.all(
    responses
      .filter(response =>
        ['document', 'script'].includes(response.request().resourceType()),
      )
      .map(response => response.body()),
  );
  expect(sumBy(bodies, body => gzipSync(body).length)).toBeLessThan(30 * KB);
});
