import {readRecord, updateRecord} from '../firestore/records.js';
import {createInputError} from '../operations/parseInput.js';

/** The counter never decreases, so no invoice number is issued twice. */
export async function setNextInvoiceNumber({db, member}, {nextNumber}) {
  const ref = db.doc(`businesses/${member.businessId}`);

  await db.runTransaction(async transaction => {
    const business = readRecord(await transaction.get(ref));
    if (nextNumber < business.nextNumber) {
      throw createInputError({
        field: 'nextNumber',
        message: `Enter ${business.nextNumber} or higher`,
      });
    }
    updateRecord(transaction, ref, {nextNumber});
  });
}
