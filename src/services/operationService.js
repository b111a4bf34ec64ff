import {httpsCallable} from 'firebase/functions';
import {AppError} from '~errors/AppError';
import {REQUEST_TIMEOUT_MS} from './timeout';

const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

/** The SDK reports a failed fetch as `internal`, with HTTP status 0 in the message. */
function isNetworkError({code, message}) {
  return NETWORK_ERROR_CODES.includes(code) || message.endsWith('[0]');
}

function convertToAppError(error) {
  if (error.details?.code) {
    return new AppError(
      error.details.code,
      error.message,
      error.details.details,
    );
  }
  return new AppError(
    isNetworkError(error) ? 'needs-connection' : 'server-error',
    error.message,
  );
}

export function createOperationService({auth, functions}) {
  const callOperation = httpsCallable(functions, 'runOperation', {
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function callWithValidToken(request) {
    try {
      return await callOperation(request);
    } catch (error) {
      if (error.code !== 'functions/unauthenticated') {
        throw error;
      }
      // The SDK refreshes the ID token by the device clock, which can be slow.
      await auth.currentUser?.getIdToken(true);
      return callOperation(request);
    }
  }

  return {
    /** Resolves to the handler's result, or throws an AppError. */
    async runOperation(name, input = {}) {
      try {
        return (await callWithValidToken({name, input})).data;
      } catch (error) {
        throw convertToAppError(error);
      }
    },
  };
}
