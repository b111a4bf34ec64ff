import {z} from 'zod/v3';

const textSchema = z.string({message: 'is not set'}).min(1, 'is not set');
const httpsUrlSchema = textSchema.pipe(
  z.string().regex(/^https:\/\/\S+$/, 'must be an https URL'),
);

const environmentSchema = z.object({
  FIREBASE_API_KEY: textSchema,
  FIREBASE_APP_ID: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  SERVER_URL: httpsUrlSchema,
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  SUBSCRIPTION_PRODUCT_ID: textSchema,
});

/** Converts the variables of `.env` to `config`, or names every invalid one. */
export function parseConfig(environment) {
  const {success, data, error} = environmentSchema.safeParse(environment);
  if (!success) {
    const issues = error.issues.map(({path, message}) => `${path} ${message}`);
    throw new Error(`invalid .env (see .env.example): ${issues.join('; ')}`);
  }
  return {
    firebase: {
      apiKey: data.FIREBASE_API_KEY,
      appId: data.FIREBASE_APP_ID,
      projectId: data.FIREBASE_PROJECT_ID,
    },
    serverUrl: data.SERVER_URL.replace(/\/$/, ''),
    termsUrl: data.TERMS_URL,
    privacyUrl: data.PRIVACY_URL,
    productId: data.SUBSCRIPTION_PRODUCT_ID,
  };
}
