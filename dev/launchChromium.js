import {execFileSync} from 'node:child_process';
import {chromium} from 'playwright-core';

const CHROMIUM_LOOKUP =
  'command -v chromium || command -v chromium-browser || command -v google-chrome || true';

// After a dropped connection, the Firestore SDK probes an outside host.
const LOOPBACK_ONLY_ARGS = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function getChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', CHROMIUM_LOOKUP], {encoding: 'utf8'}).trim();
  if (!path) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return path;
}

/** Resolves to a Playwright browser that reaches only loopback addresses. */
export function launchChromium() {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: LOOPBACK_ONLY_ARGS,
  });
}
