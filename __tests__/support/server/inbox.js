import {setTimeout} from 'node:timers/promises';
import {getDevAddresses} from '~dev/addresses';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 45000;

/** The addresses of the local services that `npm test` started. */
export const TEST_ADDRESSES = getDevAddresses({
  basePort: process.env.CREWSLIP_BASE_PORT,
});

/** Resolves to the newest message for `address` in the local SMTP inbox. */
export async function waitForInboxMessage(address) {
  const {host, ports} = TEST_ADDRESSES;
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`http://${host}:${ports.inbox}/api/email`);
    const message = (await response.json()).findLast(
      ({to}) => to[0].address === address,
    );
    if (message) {
      return message;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`no message for ${address} within ${TIMEOUT_MS} ms`);
}
