import {z} from 'zod/v3';
import {STORES} from '../../domain/subscriptions/status.js';
import {verifyPurchase} from './verifyPurchase.js';

// The token becomes a URL path segment, so it must not be `.` or `..`.
const tokenSchema = z.string().regex(/^\w\S{0,4095}$/);

export const SUBSCRIPTION_OPERATIONS = {
  verifyPurchase: {
    schema: z.object({store: z.enum(STORES), token: tokenSchema}),
    access: 'owner',
    requiresSubscription: false,
    handler: verifyPurchase,
  },
};
