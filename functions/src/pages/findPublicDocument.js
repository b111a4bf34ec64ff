import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {readRecords} from '../firestore/records.js';

const PUBLIC_TOKEN_PATTERN = /^[\w-]{1,128}$/;

/** Returns the issued document that has `publicToken`, or null. */
export async function findPublicDocument(db, {kind, publicToken}) {
  if (!PUBLIC_TOKEN_PATTERN.test(publicToken)) {
    return null;
  }
  const [document = null] = readRecords(
    await db
      .collection(DOCUMENT_KINDS[kind].table)
      .where('publicToken', '==', publicToken)
      .limit(1)
      .get(),
  );
  return document;
}
