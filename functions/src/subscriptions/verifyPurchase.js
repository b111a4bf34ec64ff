import * as logger from 'firebase-functions/logger';
import {OperationError} from '../operations/OperationError.js';
import {savePurchase} from './savePurchase.js';

async function fetchVerification({purchaseVerifiers}, {store, token}) {
  try {
    return await purchaseVerifiers[store].verifyPurchase(token);
  } catch (error) {
    const message = `verification request to ${store} failed`;
    logger.error(message, error);
    throw new OperationError('store-unavailable', message);
  }
}

/** Applies a store purchase to the caller's business and returns its `{state}`. */
export async function verifyPurchase(context, {store, token}) {
  const verification = await fetchVerification(context, {store, token});
  if (!verification) {
    throw new OperationError(
      'purchase-not-found',
      `${store} has no purchase of the plan for this token`,
    );
  }

  const businessId = await savePurchase(
    context,
    {store, token, businessId: context.business.id},
    verification,
  );
  if (businessId !== context.business.id) {
    throw new OperationError(
      'purchase-in-use',
      `purchase is not bound to businessId ${context.business.id}`,
    );
  }
  return {state: verification.state};
}
