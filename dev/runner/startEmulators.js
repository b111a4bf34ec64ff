import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {PROJECT_ID} from '../addresses.js';
import {resolveProjectPath} from './paths.js';
import {startProcess} from './startProcess.js';
import {StartupError} from './StartupError.js';

const EMULATOR_NAMES = [
  'auth',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

const CLI_ENVIRONMENT = {
  // The JVM's defaults are a quarter of the memory and a GC thread per core.
  JAVA_TOOL_OPTIONS: '-Xmx2g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
  // In seconds. The default of 10 is too short on a loaded machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Discovery through a file: its default port can collide between sessions.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Each concurrent invocation is a Node process.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  // The CLI's version checks would wait for the npm registry.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/**
 * Writes a copy of firebase.json with the dev entry point and the session's
 * ports, which the Firebase CLI accepts only in a file.
 */
async function writeEmulatorConfig({addresses, basePort, addCleanup}) {
  const {host, ports} = addresses;
  const {firestore, functions} = JSON.parse(
    await readFile(resolveProjectPath('firebase.json'), 'utf8'),
  );
  const config = {
    firestore,
    functions: {...functions, source: 'dev/functions'},
    emulators: {
      ...Object.fromEntries(
        EMULATOR_NAMES.map(name => [name, {host, port: ports[name]}]),
      ),
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      ui: {enabled: false},
      // Rules and function tests isolate their data under other project ids.
      singleProjectMode: false,
    },
  };
  const configPath = resolveProjectPath(`firebase.dev-${basePort}.json`);
  await writeFile(configPath, JSON.stringify(config));
  addCleanup(() => rm(configPath, {force: true}));
  return configPath;
}

/**
 * The CLI has no option for its message of the day, which it requests from the
 * internet unless its configuration holds one that is less than a day old.
 */
async function writeCliConfig(configDirectory) {
  const storeDirectory = path.join(configDirectory, 'configstore');
  await mkdir(storeDirectory);
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
}

/** The CLI reports ready even when the functions' code failed to load. */
async function assertFunctionsLoaded({serverUrl}, logPath) {
  const response = await fetch(new URL('runOperation', serverUrl), {
    method: 'OPTIONS',
  });
  if (!response.ok) {
    throw new StartupError(
      `${await readFile(logPath, 'utf8')}\nThe functions did not load: runOperation returned status ${response.status}.`,
    );
  }
}

/** Starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(session) {
  const configPath = await writeEmulatorConfig(session);

  // The CLI finds its hub through a file in TMPDIR named after the project id,
  // so concurrent sessions each need their own TMPDIR.
  const tempDirectory = await mkdtemp(path.join(os.tmpdir(), 'crewslip-'));
  session.addCleanup(() => rm(tempDirectory, {recursive: true, force: true}));
  await writeCliConfig(tempDirectory);

  const {logPath} = await startProcess(session, {
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...(session.dataDirectory
        ? [`--import=${session.dataDirectory}`, '--export-on-exit']
        : []),
    ],
    // The CLI writes its debug logs to the working directory.
    cwd: session.logDirectory,
    env: {
      ...CLI_ENVIRONMENT,
      TMPDIR: tempDirectory,
      XDG_CONFIG_HOME: tempDirectory,
    },
    readyText: 'All emulators ready',
  });
  await assertFunctionsLoaded(session.addresses, logPath);
}
