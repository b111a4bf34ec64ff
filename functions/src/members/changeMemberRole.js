import {updateRecord} from '../firestore/records.js';
import {assertAnotherOwnerRemains, getMember} from './memberRecords.js';

export function changeMemberRole(context, {memberId, role}) {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const member = await getMember(context, transaction, memberId);
    if (role !== 'owner') {
      await assertAnotherOwnerRemains(context, transaction, member);
    }
    updateRecord(transaction, db.doc(`members/${memberId}`), {role});
  });
}
