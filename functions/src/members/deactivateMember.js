import {updateRecord} from '../firestore/records.js';
import {assertAnotherOwnerRemains, getMember} from './memberRecords.js';

/** `memberId` stays in the `assigneeIds` of work orders until an owner reassigns them. */
export function deactivateMember(context, {memberId}) {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const member = await getMember(context, transaction, memberId);
    await assertAnotherOwnerRemains(context, transaction, member);
    updateRecord(transaction, db.doc(`members/${memberId}`), {active: false});
  });
}
