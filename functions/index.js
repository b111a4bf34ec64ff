import {defineSecret, defineString} from 'firebase-functions/params';
import {z} from 'zod/v3';
import {
  createPurchaseVerifiers,
  STORE_SECRETS,
} from './src/adapters/purchaseVerifiers.js';
import {readParams} from './src/adapters/readParams.js';
import {createSmtpMailer} from './src/adapters/smtpMailer.js';
import {createStripeProcessor} from './src/adapters/stripeProcessor.js';
import {createFunctions} from './src/createFunctions.js';

const PARAMS = {
  serverUrl: defineString('SERVER_URL'),
  fromAddress: defineString('MAIL_FROM_ADDRESS'),
  smtpUrl: defineSecret('SMTP_URL'),
  stripeSecretKey: defineSecret('STRIPE_SECRET_KEY'),
  stripeWebhookSecret: defineSecret('STRIPE_WEBHOOK_SECRET'),
};

const paramsSchema = z.object({
  serverUrl: z
    .string()
    .regex(
      /^https:\/\/\S*[^/\s]$/,
      'must be an https URL without a trailing slash',
    ),
  fromAddress: z.string().email('must be an email address'),
  smtpUrl: z
    .string()
    .trim()
    .regex(/^smtps?:\/\/\S+$/, 'must be an smtp or smtps URL'),
  stripeSecretKey: z
    .string()
    .trim()
    .regex(/^[sr]k_\w+$/, 'must start with sk_ or rk_'),
  stripeWebhookSecret: z
    .string()
    .trim()
    .regex(/^whsec_\S+$/, 'must start with whsec_'),
});

function createAdapters() {
  const {
    serverUrl,
    smtpUrl,
    fromAddress,
    stripeSecretKey,
    stripeWebhookSecret,
  } = readParams(PARAMS, paramsSchema);
  const clock = {now: Date.now};
  return {
    config: {serverUrl},
    clock,
    mailer: createSmtpMailer({smtpUrl, fromAddress}),
    paymentProcessor: createStripeProcessor({
      secretKey: stripeSecretKey,
      webhookSecret: stripeWebhookSecret,
    }),
    purchaseVerifiers: createPurchaseVerifiers({clock}),
  };
}

export const {
  archiveInvoice,
  deliverMailJob,
  handleHttpRequest,
  notify,
  runArchiveJob,
  runBusinessDeletion,
  runOperation,
  runScheduledJobs,
} = createFunctions({
  createAdapters,
  secrets: [
    PARAMS.smtpUrl,
    PARAMS.stripeSecretKey,
    PARAMS.stripeWebhookSecret,
    ...STORE_SECRETS,
  ],
});
