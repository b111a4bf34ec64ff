import {existsSync, rmSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {MINUTE_MS} from '../../functions/domain/dates/durations.js';
import {resolveProjectPath} from '../runner/paths.js';
import {printActivity, printInstructions} from '../runner/terminalOutput.js';
import {restoreAuthSessions} from '../runner/restoreAuthSessions.js';
import {runCommand} from '../runner/runCommand.js';
import {runWithLocalServices} from '../runner/runWithLocalServices.js';
import {seedEmulators} from '../runner/seedEmulators.js';
import {
  startBrowserBundler,
  startPhoneBundler,
} from '../runner/startBundlers.js';
import {watchServerCode} from '../runner/watchServerCode.js';

const DATA_DIRECTORY = resolveProjectPath('.dev-data');
const SCHEDULED_JOBS_INTERVAL_MS = 5 * MINUTE_MS;

const isBrowserOnly = process.argv.includes('--browser-only');
let isSeeded = existsSync(DATA_DIRECTORY);

/** `onSchedule` never fires in the emulator. A new process loads current code. */
async function runScheduledJobsUntilAborted({signal}) {
  while (!signal.aborted) {
    await runCommand(process.execPath, ['dev/scripts/runScheduledJobs.js'], {
      signal,
    });
    await setTimeout(SCHEDULED_JOBS_INTERVAL_MS, undefined, {signal});
  }
}

async function runDev(session) {
  if (isSeeded) {
    await restoreAuthSessions(session.addresses);
  } else {
    await seedEmulators(session);
    isSeeded = true;
  }
  await startBrowserBundler(session);
  if (!isBrowserOnly) {
    await startPhoneBundler(session);
  }
  watchServerCode(session);
  printInstructions(session.addresses, {isBrowserOnly});
  printActivity(session);
  session.addCleanup(() => console.log('\nSaving the data and stopping.'));
  await runScheduledJobsUntilAborted(session);
}

/** The emulators export on every exit, including one during the seed. */
function deleteIncompleteSeed() {
  if (!isSeeded) {
    rmSync(DATA_DIRECTORY, {recursive: true, force: true});
  }
}

runWithLocalServices({name: 'dev', dataDirectory: DATA_DIRECTORY}, runDev).then(
  deleteIncompleteSeed,
);
