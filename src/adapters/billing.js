import {Platform} from 'react-native';
import {AppError} from '~errors/AppError';
import NativeStoreBilling from './specs/NativeStoreBilling';

const STORE = Platform.select({ios: 'app_store', android: 'play_store'});

function createPurchase(token) {
  return token ? {store: STORE, token} : null;
}

function throwBillingError(error) {
  throw new AppError('billing-failed', `${STORE} failed: ${error.message}`);
}

export function createBilling({productId}) {
  return {
    async getStatus() {
      const [plan, token] = await Promise.all([
        NativeStoreBilling.getPlan(productId),
        NativeStoreBilling.getPurchaseToken(productId),
      ]).catch(throwBillingError);
      return {isAvailable: true, plan, purchase: createPurchase(token)};
    },

    async purchase({businessId}) {
      const {outcome, token} = await NativeStoreBilling.purchasePlan(
        productId,
        businessId,
      ).catch(throwBillingError);
      return {outcome, purchase: createPurchase(token)};
    },

    restore() {
      return NativeStoreBilling.restorePurchase(productId).then(
        createPurchase,
        throwBillingError,
      );
    },
  };
}
