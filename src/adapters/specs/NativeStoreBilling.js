// React Native's Codegen reads these type annotations to generate the
// interfaces that StoreBillingModule.kt and RCTStoreBilling.mm implement.
// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  +getPlan: (
    productId: string,
  ) => Promise<{price: string, period: string, trialPeriod: ?string}>;
  +getPurchaseToken: (productId: string) => Promise<?string>;
  +purchasePlan: (
    productId: string,
    businessId: string,
  ) => Promise<{outcome: string, token: ?string}>;
  +restorePurchase: (productId: string) => Promise<?string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
