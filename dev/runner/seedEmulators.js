import {runCommand} from './runCommand.js';
import {StartupError} from './StartupError.js';

async function sendHubCommand({host, ports}, command) {
  const url = `http://${host}:${ports.hub}/functions/${command}`;
  const {ok, status} = await fetch(url, {method: 'PUT'});
  if (!ok) {
    throw new Error(`PUT ${url} returned status ${status}`);
  }
}

export async function seedEmulators(session) {
  console.log('Seeding the sample business.');
  // Triggers would run on the real clock, not on the seed's.
  await sendHubCommand(session.addresses, 'disableBackgroundTriggers');
  const exitCode = await runCommand(
    process.execPath,
    ['dev/scripts/seedData.js'],
    session,
  );
  if (exitCode !== 0) {
    throw new StartupError(`The seed exited with code ${exitCode}.`);
  }
  await sendHubCommand(session.addresses, 'enableBackgroundTriggers');
}
