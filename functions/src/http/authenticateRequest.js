import {OperationError} from '../operations/OperationError.js';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the `{uid, email}` of the request's Bearer ID token. */
export async function authenticateRequest({auth}, request) {
  const [, idToken = ''] =
    request.get('Authorization')?.match(/^Bearer (.+)$/i) ?? [];
  try {
    const {uid, email} = await auth.verifyIdToken(idToken);
    return {uid, email};
  } catch (error) {
    if (INVALID_TOKEN_CODES.includes(error.code)) {
      throw new OperationError(
        'unauthenticated',
        `ID token was rejected with ${error.code}`,
      );
    }
    throw error;
  }
}
