import {HttpsError} from 'firebase-functions/https';
import {OperationError} from './OperationError.js';
import {runOperation} from './runOperation.js';

/** Adapts `runOperation` to the callable protocol. */
export async function handleOperationRequest(context, {auth, data}) {
  const user = auth ? {uid: auth.uid, email: auth.token.email} : null;
  try {
    return await runOperation(context, user, data ?? {});
  } catch (error) {
    if (error instanceof OperationError) {
      const {code, message, details} = error;
      throw new HttpsError('failed-precondition', message, {code, details});
    }
    throw error;
  }
}
