import {updateRecord} from '../firestore/records.js';
import {catchAccessDenied} from './catchAccessDenied.js';

/** Copies the status of the connected account, if any, to the business. */
export async function refreshProcessorStatus({db, paymentProcessor, business}) {
  const accountId = business.processorAccountId;
  if (!accountId) {
    return;
  }
  const accountStatus =
    (await catchAccessDenied(paymentProcessor.getAccountStatus(accountId))) ??
    'restricted';
  const businessRef = db.doc(`businesses/${business.id}`);

  await db.runTransaction(async transaction => {
    const stored = (await transaction.get(businessRef)).data();
    // After onboarding, missing details are a restriction.
    const processorStatus =
      accountStatus === 'incomplete' && stored.processorStatus !== 'incomplete'
        ? 'restricted'
        : accountStatus;
    if (
      stored.processorAccountId === accountId &&
      stored.processorStatus !== processorStatus
    ) {
      updateRecord(transaction, businessRef, {processorStatus});
    }
  });
}
