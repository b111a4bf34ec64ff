import {updateRecord} from '../firestore/records.js';

async function getAccountStatus(paymentProcessor, accountId) {
  try {
    return await paymentProcessor.getAccountStatus(accountId);
  } catch (error) {
    // The account's holder can revoke the platform's access at the processor.
    if (error.code === 'processor-access-denied') {
      return 'restricted';
    }
    throw error;
  }
}

/** Copies the status of the connected account, if any, to the business. */
export async function refreshProcessorStatus({db, paymentProcessor, business}) {
  const accountId = business.processorAccountId;
  if (!accountId) {
    return;
  }
  const accountStatus = await getAccountStatus(paymentProcessor, accountId);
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
