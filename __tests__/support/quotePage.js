import {createBrowserPage} from './browser';

/** Points of one stroke, as fractions of the pad's width and height. */
const STROKE_POINTS = [
  [0.1, 0.7],
  [0.25, 0.25],
  [0.4, 0.75],
  [0.6, 0.3],
  [0.9, 0.6],
];

/** Returns `{page, errors}`. `options` are those of `createBrowserPage`. */
export async function openQuotePage(publicUrl, options) {
  const {page, errors} = await createBrowserPage(options);
  await page.goto(publicUrl);
  return {page, errors};
}

/** Scrolls to the signature pad, and returns a stroke in viewport coordinates. */
export async function getStrokePoints(page) {
  const canvas = page.locator('canvas');
  await canvas.evaluate(element => element.scrollIntoView({block: 'center'}));
  const box = await canvas.boundingBox();
  return STROKE_POINTS.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

export async function drawSignature(page) {
  const [start, ...points] = await getStrokePoints(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const {x, y} of points) {
    await page.mouse.move(x, y, {steps: 3});
  }
  await page.mouse.up();
}

export async function fillApprovalForm(page, name) {
  await page.getByLabel('Your full name').fill(name);
  await drawSignature(page);
}

export function clickApprove(page) {
  return page.getByRole('button', {name: /^Approve/}).click();
}

export async function waitForApprovedState(page) {
  await page.getByRole('heading', {name: 'Quote approved'}).waitFor();
  await page.waitForLoadState();
}

/** Opens the client's link in Chromium, signs as `name` and approves. */
export async function approveQuoteInBrowser(publicUrl, name) {
  const {page} = await openQuotePage(publicUrl);
  await fillApprovalForm(page, name);
  await clickApprove(page);
  await waitForApprovedState(page);
  await page.close();
}
