import {FieldValue} from 'firebase-admin/firestore';
import {updateRecord} from '../firestore/records.js';
import {closeMailJob, getMailJobRef} from './mailJobs.js';

/**
 * Cancels the queued and failed emails of `record`, which `transaction` has
 * read; with `kinds`, only those. Returns the remaining entries of `emails`.
 */
export function cancelUndeliveredMail(
  {db},
  transaction,
  {table, record, kinds},
) {
  const entries = record.emails ?? [];
  const cancelledEntries = entries.filter(
    ({kind, status}) => status !== 'sent' && (!kinds || kinds.includes(kind)),
  );
  if (cancelledEntries.length === 0) {
    return entries;
  }

  for (const {id} of cancelledEntries) {
    closeMailJob(transaction, getMailJobRef(db, id), 'cancelled');
  }
  // arrayRemove keeps an entry that `enqueueMail` added in this transaction.
  updateRecord(transaction, db.doc(`${table}/${record.id}`), {
    emails: FieldValue.arrayRemove(...cancelledEntries),
  });
  return entries.filter(entry => !cancelledEntries.includes(entry));
}
