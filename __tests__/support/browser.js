import {execFileSync} from 'node:child_process';
import axe from 'axe-core';
import {chromium} from 'playwright-core';
import {registerCleanup} from './server/cleanup';

const CHROMIUM_LOOKUP =
  'command -v chromium || command -v chromium-browser || command -v google-chrome || true';

// After a dropped connection, the Firestore SDK probes an outside host.
const LOOPBACK_ONLY_ARGS = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

let browserPromise;

function getChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', CHROMIUM_LOOKUP], {encoding: 'utf8'}).trim();
  if (!path) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return path;
}

async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: getChromiumPath(),
    args: LOOPBACK_ONLY_ARGS,
  });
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
