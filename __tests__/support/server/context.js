import {randomBytes} from 'node:crypto';
import {Agent} from 'node:http';
import {devNull} from 'node:os';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createFakeClock} from '~dev/fakes/clock';
import {createLocalStripeProcessor} from '~dev/fakes/stripe/client';
import {registerCleanup} from './cleanup';
import {TEST_ADDRESSES} from './inbox';
import {createRecordingMailer} from './recordingMailer';

/** 10:00 on Monday 15 March in the time zone of `createTestBusiness`. */
export const TEST_TIME = Date.parse('2027-03-15T15:00:00Z');

/** Keeps the Admin SDK from contacting Google or the cloud metadata address. */
function restrictToEmulators() {
  for (const name of [
    'FIRESTORE_EMULATOR_HOST',
    'FIREBASE_AUTH_EMULATOR_HOST',
  ]) {
    if (!process.env[name]) {
      throw new Error(`${name} is not set; run the tests with "npm test"`);
    }
  }
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GOOGLE_APPLICATION_CREDENTIALS = devNull;
}

/**
 * Returns a server context with `adapters` added. By default it has an empty
 * project of its own, in which no trigger fires, and a clock fixed at TEST_TIME.
 * With `projectId` it shares that project with the running functions, so its
 * clock follows the real time.
 */
export function createTestContext({projectId, ...adapters} = {}) {
  restrictToEmulators();
  const appName = `demo-test-${randomBytes(8).toString('hex')}`;
  // The Auth emulator closes idle connections, and reusing one fails with EPIPE.
  const httpAgent = new Agent({keepAlive: false});
  const app = initializeApp(
    {projectId: projectId ?? appName, httpAgent},
    appName,
  );
  const db = getFirestore(app);
  registerCleanup(async () => {
    await db.terminate();
    await deleteApp(app);
  });

  return {
    db,
    auth: getAuth(app),
    config: {serverUrl: 'https://crewslip.test'},
    clock: createFakeClock(projectId ? null : TEST_TIME),
    mailer: createRecordingMailer(),
    paymentProcessor: createLocalStripeProcessor({
      host: TEST_ADDRESSES.host,
      port: TEST_ADDRESSES.ports.stripe,
    }),
    ...adapters,
  };
}
