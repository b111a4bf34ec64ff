import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 45000;

/** Resolves to the first truthy result of `getValue`. `name` is for the timeout error. */
export async function waitForValue(name, getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`no ${name} within ${TIMEOUT_MS} ms`);
}
