import {z} from 'zod/v3';
import {MAX_DECIMAL_COUNT} from '../limits.js';
import {
  amountSchema,
  createNumberSchema,
  hasAllowedDecimalCount,
} from './fields.js';

const PERCENT_MESSAGE = `Enter a percentage above 0 and up to 100, with up to ${MAX_DECIMAL_COUNT} decimals`;

/** The part of a quote that one progress invoice bills. */
export const portionSchema = z.discriminatedUnion('unit', [
  z.object({
    unit: z.literal('percent'),
    value: createNumberSchema(PERCENT_MESSAGE)
      .positive(PERCENT_MESSAGE)
      .max(100, PERCENT_MESSAGE)
      .refine(hasAllowedDecimalCount, PERCENT_MESSAGE),
  }),
  z.object({
    unit: z.literal('amount'),
    value: amountSchema.positive('Enter an amount above 0'),
  }),
]);
