import {readRecord} from '../firestore/records.js';

/**
 * The owner role reads every file of its business. Crew read a file by its
 * `scope`: `member` always, `workOrder` while assigned to `file.workOrderId`,
 * and `owner` never.
 */
export async function canReadFile(db, member, file) {
  if (file.businessId !== member.businessId) {
    return false;
  }
  if (member.role === 'owner' || file.scope === 'member') {
    return true;
  }
  if (file.scope !== 'workOrder') {
    return false;
  }
  const workOrder = readRecord(
    await db.doc(`workOrders/${file.workOrderId}`).get(),
  );
  return Boolean(workOrder?.assigneeIds.includes(member.id));
}
