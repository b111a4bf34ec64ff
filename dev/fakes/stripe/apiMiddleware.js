import {DAY_MS} from '../../../functions/domain/dates/durations.js';
import {FAKE_SECRET_KEY} from './credentials.js';
import {createApiError, createObjectId} from './objects.js';

/**
 * Returns `createHandler(getBody)`, which adds what all API requests share: a
 * request id, the `apiMode` switch, authentication and idempotency keys.
 */
export function createHandlerFactory({switches, clock}) {
  const resultsByKey = new Map();

  function getIdempotentBody(request, getBody) {
    const key = request.get('Idempotency-Key');
    if (!key) {
      return getBody(request);
    }
    const fingerprint = JSON.stringify([request.path, request.body]);
    let result = resultsByKey.get(key);
    if (!result || result.expiresAt <= clock.now()) {
      result = {
        fingerprint,
        body: getBody(request),
        expiresAt: clock.now() + DAY_MS,
      };
      resultsByKey.set(key, result);
    }
    if (result.fingerprint !== fingerprint) {
      throw createApiError(
        400,
        'idempotency_error',
        `Key ${key} was used with other parameters.`,
      );
    }
    return result.body;
  }

  return getBody => (request, response) => {
    response.set('Request-Id', createObjectId('req'));
    if (switches.apiMode === 'down') {
      throw createApiError(503, 'unavailable', 'The API is unavailable.');
    }
    if (request.get('Authorization') !== `Bearer ${FAKE_SECRET_KEY}`) {
      throw createApiError(401, 'invalid_key', 'Invalid API key.');
    }
    const body = getIdempotentBody(request, getBody);
    if (switches.apiMode === 'dropNextResponse') {
      switches.apiMode = 'up';
      request.socket.destroy();
    } else {
      response.json(body);
    }
  };
}
