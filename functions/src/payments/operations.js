import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {reversePayment} from './reversePayment.js';

export const PAYMENT_OPERATIONS = {
  reversePayment: {
    schema: z.object({paymentId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: reversePayment,
  },
};
