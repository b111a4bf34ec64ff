import {DAY_MS} from '../../domain/dates/durations.js';
import {deleteFile} from '../files/fileStorage.js';
import {deleteQueryResults} from '../firestore/deleteQueryResults.js';
import {queryByBusiness, readRecord} from '../firestore/records.js';
import {processDueRecords} from '../scheduled/processDueRecords.js';

/** Every collection whose documents have a `businessId`. */
export const BUSINESS_COLLECTIONS = [
  'archiveItems',
  'archiveJobs',
  'businesses',
  'catalogItems',
  'checkoutSessions',
  'clients',
  'files',
  'invites',
  'invoices',
  'mailJobs',
  'mailQuotas',
  'members',
  'messages',
  'notifications',
  'payments',
  'photos',
  'processorAccounts',
  'purchases',
  'quotes',
  'workOrders',
];

/** The processor expires every checkout by this age. */
const MAX_CHECKOUT_LIFETIME_MS = DAY_MS;

async function expireAndDeleteCheckout(
  {clock, paymentProcessor},
  ref,
  {requestedAt},
) {
  const checkout = readRecord(await ref.get());
  if (
    checkout?.status === 'open' &&
    clock.now() < requestedAt + MAX_CHECKOUT_LIFETIME_MS
  ) {
    await paymentProcessor.expireCheckout(checkout);
  }
  await ref.delete();
}

const DELETE_HANDLERS = {
  files: ({db}, ref) => deleteFile(db, ref.id),
  checkoutSessions: expireAndDeleteCheckout,
};

function deleteCollection(context, collection, deletion) {
  const deleteDocument = DELETE_HANDLERS[collection];
  return deleteQueryResults(
    queryByBusiness(context.db, collection, deletion.id),
    deleteDocument && (ref => deleteDocument(context, ref, deletion)),
  );
}

/**
 * Makes one pass over the remaining documents of the business `id`. It stores no
 * progress, so repeating it resumes it. A failure in one collection does not
 * stop the others. The job ends with a complete pass after `finalPassAt`.
 */
export async function runBusinessDeletion(context, {id}) {
  const {db, clock} = context;
  const deletionRef = db.doc(`businessDeletions/${id}`);
  const deletion = readRecord(await deletionRef.get());
  if (!deletion) {
    return;
  }
  const isFinalPass = clock.now() >= deletion.finalPassAt;

  const results = await Promise.allSettled(
    BUSINESS_COLLECTIONS.map(collection =>
      deleteCollection(context, collection, deletion),
    ),
  );
  const failure = results.find(({status}) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  if (isFinalPass) {
    await deletionRef.delete();
  }
}

export function runDueBusinessDeletions(context) {
  return processDueRecords(
    context,
    {table: 'businessDeletions', dueField: 'finalPassAt'},
    runBusinessDeletion,
  );
}
