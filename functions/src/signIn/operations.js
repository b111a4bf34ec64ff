import {
  codeRequestSchema,
  codeVerificationSchema,
} from '../../domain/schemas/signIn.js';
import {requestSignInCode} from './requestSignInCode.js';
import {verifySignInCode} from './verifySignInCode.js';

export const SIGN_IN_OPERATIONS = {
  requestSignInCode: {
    schema: codeRequestSchema,
    access: 'public',
    requiresSubscription: false,
    handler: requestSignInCode,
  },
  verifySignInCode: {
    schema: codeVerificationSchema,
    access: 'public',
    requiresSubscription: false,
    handler: verifySignInCode,
  },
};
