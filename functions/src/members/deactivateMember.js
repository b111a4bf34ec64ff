import {updateRecord} from '../firestore/records.js';
import {assertAnotherOwnerRemains, getMember} from './memberRecords.js';

/** The member's work orders stay assigned, for an owner to hand over. */
export function deactivateMember(context, {memberId}) {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const member = await getMember(context, transaction, memberId);
    await assertAnotherOwnerRemains(context, transaction, member);
    updateRecord(transaction, db.doc(`members/${memberId}`), {active: false});
  });
}
