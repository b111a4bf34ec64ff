import {SECOND_MS} from '../../domain/dates/durations.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to `{status, text}`. */
export async function sendStoreRequest({url, accessToken, method, body}) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return {status: response.status, text: await response.text()};
}

/** Returns the JSON body, or null for an empty one. Throws on an error status. */
export function readStoreResponse({status, text}) {
  if (status >= 300) {
    throw new Error(`store API answered HTTP status ${status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}
