import {defineSecret, defineString} from 'firebase-functions/params';
import {GoogleAuth} from 'google-auth-library';
import {z} from 'zod/v3';
import {createAppStoreVerifier} from './appStoreVerifier.js';
import {createPlayStoreVerifier} from './playStoreVerifier.js';
import {readParams} from './readParams.js';

const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PARAMS = {
  appId: defineString('STORE_APP_ID'),
  productId: defineString('SUBSCRIPTION_PRODUCT_ID'),
  issuerId: defineString('APP_STORE_ISSUER_ID'),
  keyId: defineString('APP_STORE_KEY_ID'),
  privateKey: defineSecret('APP_STORE_PRIVATE_KEY'),
};

const requiredSchema = z.string().min(1, 'must be set');
const paramsSchema = z.object({
  appId: requiredSchema,
  productId: requiredSchema,
  issuerId: requiredSchema,
  keyId: requiredSchema,
  privateKey: z.string().includes('BEGIN PRIVATE KEY', {
    message: 'must be the content of a .p8 file',
  }),
});

export const STORE_SECRETS = [PARAMS.privateKey];

export function createPurchaseVerifiers({clock}) {
  const settings = readParams(PARAMS, paramsSchema);
  // Google Play authenticates the service account that the functions run as.
  const googleAuth = new GoogleAuth({scopes: PLAY_API_SCOPE});
  return {
    app_store: createAppStoreVerifier(settings),
    play_store: createPlayStoreVerifier({
      ...settings,
      clock,
      getAccessToken: () => googleAuth.getAccessToken(),
    }),
  };
}
