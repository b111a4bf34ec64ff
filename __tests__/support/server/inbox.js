import {getDevAddresses} from '~dev/addresses';
import {waitForValue} from './polling';

/** The addresses of the local services that `npm test` started. */
export const TEST_ADDRESSES = getDevAddresses({
  basePort: process.env.CREWSLIP_BASE_PORT,
});

/** Resolves to the newest message for `address` in the local SMTP inbox. */
export function waitForInboxMessage(address) {
  const {host, ports} = TEST_ADDRESSES;
  return waitForValue(`message for ${address}`, async () => {
    const response = await fetch(`http://${host}:${ports.inbox}/api/email`);
    return (await response.json()).findLast(
      ({to}) => to[0].address === address,
    );
  });
}
