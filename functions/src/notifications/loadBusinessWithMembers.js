import {
  queryByBusiness,
  readRecord,
  readRecords,
} from '../firestore/records.js';

/** `members` and `owners` are the active ones. */
export async function loadBusinessWithMembers({db}, businessId) {
  const [businessSnapshot, membersSnapshot] = await Promise.all([
    db.doc(`businesses/${businessId}`).get(),
    queryByBusiness(db, 'members', businessId).get(),
  ]);
  const members = readRecords(membersSnapshot).filter(member => member.active);
  return {
    business: readRecord(businessSnapshot),
    members,
    owners: members.filter(member => member.role === 'owner'),
  };
}
