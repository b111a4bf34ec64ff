import {EventEmitter, once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import {devNull} from 'node:os';
import {DEFAULT_BASE_PORT, getDevAddresses, PROJECT_ID} from '../addresses.js';
import {resolveProjectPath} from './paths.js';
import {assertPortsFree, assertPrerequisites} from './prerequisites.js';
import {startEmulators} from './startEmulators.js';
import {startInbox} from './startInbox.js';
import {startStripe} from './startStripe.js';
import {StartupError} from './StartupError.js';

const LOCAL_SERVICES = [startInbox, startStripe, startEmulators];

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** Points this process and its children at the local services. */
function setEnvironment({basePort, addresses: {host, ports}}) {
  Object.assign(process.env, {
    CREWSLIP_BASE_PORT: String(basePort),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // Google's client libraries otherwise load the developer's credentials
    // and probe the cloud metadata address.
    GOOGLE_APPLICATION_CREDENTIALS: devNull,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/**
 * Starts the local services, calls `runTask(session)`, then runs the session's
 * cleanups in reverse order. A stop signal or a service's exit aborts
 * `session.signal`. Emulator data is kept only when `dataDirectory` is set.
 */
export async function runWithLocalServices(
  {name, portOffset = 0, dataDirectory},
  runTask,
) {
  const basePort =
    Number(process.env.CREWSLIP_BASE_PORT ?? DEFAULT_BASE_PORT) + portOffset;
  const controller = new AbortController();
  const cleanups = [];
  const session = {
    basePort,
    dataDirectory,
    addresses: getDevAddresses({basePort}),
    logDirectory: resolveProjectPath('build/logs', name),
    events: new EventEmitter(),
    signal: controller.signal,
    aborted: once(controller.signal, 'abort'),
    abort: reason => controller.abort(reason),
    addCleanup: cleanup => cleanups.unshift(cleanup),
  };
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => controller.abort());
  }

  try {
    assertPrerequisites();
    await assertPortsFree(session.addresses);
    await mkdir(session.logDirectory, {recursive: true});
    setEnvironment(session);
    console.error(`Starting the local services. Logs: build/logs/${name}`);
    for (const startService of LOCAL_SERVICES) {
      await startService(session);
    }
    await runTask(session);
  } catch (error) {
    const cause = session.signal.reason ?? error;
    if (cause.name === 'AbortError') {
      process.exitCode = INTERRUPTED_EXIT_CODE;
    } else {
      console.error(cause instanceof StartupError ? cause.message : cause);
      process.exitCode = 1;
    }
  } finally {
    for (const cleanup of cleanups) {
      await cleanup();
    }
  }
}
