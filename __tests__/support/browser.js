import axe from 'axe-core';
import {launchChromium} from '~dev/launchChromium';
import {registerCleanup} from './server/cleanup';

let browserPromise;

async function launchBrowser() {
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  return browser;
}

/**
 * Returns `{page, errors}`: a phone-sized Playwright page with its own storage,
 * and its console errors and uncaught exceptions, including CSP violations.
 * `options` are those of `browser.newPage`. One Chromium serves a test file.
 */
export async function createBrowserPage(options = {}) {
  browserPromise ??= launchBrowser();
  const browser = await browserPromise;
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    ...options,
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return {page, errors};
}

/** Returns the visible text, with each run of whitespace as one space. */
export async function getVisibleText(page) {
  return (await page.locator('body').innerText()).replace(/\s+/g, ' ');
}

/** Returns `rule: selector` for each element that fails an axe rule. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate('axe.run()');
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({target}) => `${id}: ${target}`),
  );
}
