import {AppError} from '~errors/AppError';
import {createFakePurchase} from './purchaseVerifier.js';

const PLAN = {price: '$29.00', period: 'P1M', trialPeriod: null};

/**
 * An in-memory store account.
 *
 * `setMode` selects the result of `purchase`: `active`, `pending`, `cancelled`
 * or `lapsed` (an expired purchase). In mode `failing`, every call rejects.
 * `setPurchase` gives the account a purchase from `createFakePurchase`.
 */
export function createFakeBilling() {
  let mode = 'active';
  let purchase = null;

  function assertReachable() {
    if (mode === 'failing') {
      throw new AppError('billing-failed', 'fake Billing is in mode failing');
    }
  }

  return {
    async getStatus() {
      assertReachable();
      return {isAvailable: true, plan: PLAN, purchase};
    },

    async purchase({businessId}) {
      assertReachable();
      if (mode === 'cancelled' || mode === 'pending') {
        return {outcome: mode, purchase: null};
      }
      purchase = createFakePurchase({
        id: businessId,
        state: mode === 'lapsed' ? 'expired' : 'active',
      });
      return {outcome: 'purchased', purchase};
    },

    async restore() {
      assertReachable();
      return purchase;
    },

    setMode(value) {
      mode = value;
    },

    setPurchase(value) {
      purchase = value;
    },
  };
}
