import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createSmtpMailer} from '../functions/src/adapters/smtpMailer.js';
import {getDevAddresses, PROJECT_ID} from './addresses.js';
import {createFakeClock} from './fakes/clock.js';
import {createFakePurchaseVerifiers} from './fakes/purchaseVerifier.js';
import {createLocalStripeProcessor} from './fakes/stripe/client.js';

/** Returns the server's adapters for the local services at CREWSLIP_BASE_PORT. */
export function createDevServerAdapters() {
  const {host, ports, serverUrl} = getDevAddresses({
    basePort: process.env.CREWSLIP_BASE_PORT,
  });
  const clock = createFakeClock();
  return {
    config: {serverUrl},
    clock,
    mailer: createSmtpMailer({
      smtpUrl: `smtp://${host}:${ports.smtp}`,
      fromAddress: 'crewslip@example.com',
    }),
    paymentProcessor: createLocalStripeProcessor({host, port: ports.stripe}),
    purchaseVerifiers: createFakePurchaseVerifiers({clock}),
  };
}

/** Returns a context for server code that a child process of the runner calls. */
export function createDevServerContext() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; use "npm run dev"');
  }
  const app = initializeApp({projectId: PROJECT_ID});
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    ...createDevServerAdapters(),
  };
}
