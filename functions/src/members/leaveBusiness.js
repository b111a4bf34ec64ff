import {updateRecord} from '../firestore/records.js';
import {
  assertAnotherOwnerRemains,
  getMember,
  storeFormerMemberName,
} from './memberRecords.js';

export function leaveBusiness(context) {
  const {db, clock, user} = context;
  return db.runTransaction(async transaction => {
    const member = await getMember(context, transaction, user.uid);
    await assertAnotherOwnerRemains(context, transaction, member);
    storeFormerMemberName(context, transaction, member);
    updateRecord(transaction, db.doc(`members/${member.id}`), {
      active: false,
      leftAt: clock.now(),
    });
  });
}
