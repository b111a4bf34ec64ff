import {updatePaymentSettings} from './updatePaymentSettings.js';

/** The `processorAccounts` document remains, so its refunds are still polled. */
export function disconnectProcessor(context) {
  return updatePaymentSettings(context, {
    processorAccountId: null,
    processorStatus: 'not_connected',
  });
}
