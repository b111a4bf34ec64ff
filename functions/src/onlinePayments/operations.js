import {z} from 'zod/v3';
import {connectProcessor} from './connectProcessor.js';
import {disconnectProcessor} from './disconnectProcessor.js';
import {refreshProcessorStatus} from './refreshProcessorStatus.js';
import {updatePaymentSettings} from './updatePaymentSettings.js';

// Clients can still pay after a subscription lapses, so the owner can still
// stop the fee or disconnect.
export const ONLINE_PAYMENT_OPERATIONS = {
  connectProcessor: {
    schema: z.object({}),
    access: 'owner',
    requiresSubscription: true,
    handler: connectProcessor,
  },
  refreshProcessorStatus: {
    schema: z.object({}),
    access: 'owner',
    requiresSubscription: false,
    handler: refreshProcessorStatus,
  },
  disconnectProcessor: {
    schema: z.object({}),
    access: 'owner',
    requiresSubscription: false,
    handler: disconnectProcessor,
  },
  setClientFee: {
    schema: z.object({clientFeeEnabled: z.boolean()}),
    access: 'owner',
    requiresSubscription: false,
    handler: updatePaymentSettings,
  },
};
