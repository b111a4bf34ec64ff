import {updateRecord} from '../firestore/records.js';
import {getOnboardingUrls} from './onboardingPages.js';

/** Of two concurrent calls the first to commit wins; the other account stays empty. */
async function createAccount({db, clock, paymentProcessor, business, member}) {
  const accountId = await paymentProcessor.createAccount({
    businessId: business.id,
    name: business.name,
    email: member.email,
    country: business.country,
  });
  const businessRef = db.doc(`businesses/${business.id}`);

  return db.runTransaction(async transaction => {
    const {processorAccountId} = (await transaction.get(businessRef)).data();
    if (processorAccountId) {
      return processorAccountId;
    }
    updateRecord(transaction, businessRef, {
      processorAccountId: accountId,
      processorStatus: 'incomplete',
    });
    transaction.create(db.doc(`processorAccounts/${accountId}`), {
      businessId: business.id,
      polledAt: clock.now(),
      nextPollAt: clock.now(),
    });
    return accountId;
  });
}

/** Starts or resumes onboarding. Returns `{url}`, which can be opened once. */
export async function connectProcessor(context) {
  const {config, paymentProcessor, business} = context;
  const accountId =
    business.processorAccountId ?? (await createAccount(context));
  const url = await paymentProcessor.createOnboardingUrl({
    accountId,
    ...getOnboardingUrls(config),
  });
  return {url};
}
