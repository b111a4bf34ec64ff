import {readRecord} from '../firestore/records.js';
import {createInputError} from '../operations/parseInput.js';

/** Returns the current `{business, client}` of `document`. */
export async function getParties({db}, transaction, {businessId, clientId}) {
  const client =
    clientId &&
    readRecord(await transaction.get(db.doc(`clients/${clientId}`)));
  if (client?.businessId !== businessId) {
    throw createInputError({field: 'clientId', message: 'Choose a client'});
  }
  // Read last, because concurrent sends contend for this document's lock.
  const business = readRecord(
    await transaction.get(db.doc(`businesses/${businessId}`)),
  );
  return {business, client};
}
