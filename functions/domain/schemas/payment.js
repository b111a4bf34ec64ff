import {z} from 'zod/v3';
import {MAX_NAME_LENGTH} from '../limits.js';
import {
  amountSchema,
  createTextSchema,
  epochMsSchema,
  idSchema,
} from './fields.js';

export const MANUAL_PAYMENT_METHODS = ['cash', 'check', 'transfer', 'other'];

export const PAYMENT_METHOD_LABELS = {
  online: 'Card',
  cash: 'Cash',
  check: 'Check',
  transfer: 'Transfer',
  other: 'Other',
};

export const manualPaymentSchema = z.object({
  invoiceId: idSchema,
  amount: amountSchema.positive('Enter an amount above 0'),
  method: z.enum(MANUAL_PAYMENT_METHODS),
  paidAt: epochMsSchema,
  note: createTextSchema(MAX_NAME_LENGTH),
});
