import {processDueRecords} from '../scheduled/processDueRecords.js';
import {savePurchase} from './savePurchase.js';

/** A store outage throws, which leaves the purchase unchanged and due. */
async function checkPurchase(context, purchase) {
  const {clock, purchaseVerifiers} = context;
  const {store, token, expiresAt} = purchase;
  const verification = await purchaseVerifiers[store].verifyPurchase(token);
  if (!verification && expiresAt > clock.now()) {
    throw new Error(
      `${store} has no record of a purchase that is paid until ${expiresAt}`,
    );
  }
  await savePurchase(
    context,
    purchase,
    verification ?? {...purchase, state: 'expired', autoRenews: false},
  );
}

export function checkDuePurchases(context) {
  return processDueRecords(
    context,
    {table: 'purchases', dueField: 'nextCheckAt'},
    checkPurchase,
  );
}
