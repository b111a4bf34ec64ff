import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {findByPublicToken} from './publicTokens.js';

/** Returns the issued document that has `publicToken`, or null. */
export function findPublicDocument(db, {kind, publicToken}) {
  return findByPublicToken(db, DOCUMENT_KINDS[kind].table, publicToken);
}
