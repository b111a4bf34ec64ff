import {PROJECT_ID} from '../addresses.js';

async function callAuthEmulator({host, ports}, method, body) {
  const url = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}`);
  }
  return response.json();
}

/** An import sets each user's `validSince` to now, which revokes their tokens. */
export async function restoreAuthSessions(addresses) {
  const {userInfo = []} = await callAuthEmulator(addresses, 'query', {});
  for (const {localId} of userInfo) {
    await callAuthEmulator(addresses, 'update', {localId, validSince: '0'});
  }
}
