import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {startFakeStripe} from '../fakes/stripe/server.js';

/**
 * Starts the Stripe fake, whose state is kept with the emulators' data. Start it
 * before the emulators, so that it saves after their export replaces the directory.
 */
export async function startStripe({addresses, dataDirectory, addCleanup}) {
  const {host, ports, serverUrl} = addresses;
  const statePath = dataDirectory && path.join(dataDirectory, 'stripe.json');
  const hasSavedState = statePath && existsSync(statePath);
  const {state, stop} = await startFakeStripe({
    host,
    port: ports.stripe,
    clock: {now: Date.now},
    getWebhookUrl: () => `${serverUrl}/stripe/webhook`,
    state: hasSavedState ? JSON.parse(readFileSync(statePath)) : undefined,
  });
  addCleanup(() => {
    stop();
    if (statePath && existsSync(dataDirectory)) {
      writeFileSync(statePath, JSON.stringify(state));
    }
  });
}
