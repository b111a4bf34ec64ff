import {updateRecord} from '../firestore/records.js';
import {getMember} from './memberRecords.js';

export function reactivateMember(context, {memberId}) {
  const {db} = context;
  return db.runTransaction(async transaction => {
    await getMember(context, transaction, memberId);
    updateRecord(transaction, db.doc(`members/${memberId}`), {active: true});
  });
}
