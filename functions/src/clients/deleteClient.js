import {
  queryByBusiness,
  readRecords,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';

const CLIENT_REFERENCES = [
  {table: 'invoices', field: 'clientId'},
  {table: 'quotes', field: 'clientId'},
  {table: 'quotes', field: 'pendingRevision.clientId'},
  {table: 'workOrders', field: 'clientId'},
];

/** Writes a tombstone, unless a live record refers to the client. */
export async function deleteClient({db, clock, member}, {clientId}) {
  const {businessId} = member;
  const ref = db.doc(`clients/${clientId}`);

  await db.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    const isAlreadyDeleted =
      snapshot.get('businessId') === businessId && snapshot.get('deletedAt');
    if (isAlreadyDeleted) {
      return;
    }
    requireRecord(snapshot, businessId);

    for (const {table, field} of CLIENT_REFERENCES) {
      const query = queryByBusiness(db, table, businessId)
        .where(field, '==', clientId)
        .select('deletedAt');
      const [record] = readRecords(await transaction.get(query));
      if (record) {
        throw new OperationError(
          'client-has-documents',
          `${table}/${record.id} refers to clientId ${clientId}`,
        );
      }
    }
    updateRecord(transaction, ref, {deletedAt: clock.now()});
  });
}
