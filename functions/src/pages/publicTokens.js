import {randomBytes} from 'node:crypto';
import {readRecords} from '../firestore/records.js';

const PUBLIC_TOKEN_BYTES = 16;
const PUBLIC_TOKEN_PATTERN = /^[\w-]{1,128}$/;

export function createPublicToken() {
  return randomBytes(PUBLIC_TOKEN_BYTES).toString('base64url');
}

/** Returns the record of `table` that has `publicToken`, or null. */
export async function findByPublicToken(db, table, publicToken) {
  if (!PUBLIC_TOKEN_PATTERN.test(publicToken)) {
    return null;
  }
  const query = db.collection(table).where('publicToken', '==', publicToken);
  const [record] = readRecords(await query.limit(1).get());
  if (!record) {
    return null;
  }
  // A deleted business's records remain until its deletion job has run.
  const business = await db.doc(`businesses/${record.businessId}`).get();
  return business.exists ? record : null;
}
