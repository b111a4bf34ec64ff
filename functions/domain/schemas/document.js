import {z} from 'zod/v3';
import {
  MAX_DECIMAL_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_ITEM_COUNT,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from '../limits.js';
import {
  amountSchema,
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  hasAllowedDecimalCount,
  idSchema,
  reminderDaysSchema,
} from './fields.js';

const QUANTITY_MESSAGE = `Enter a quantity above 0, with up to ${MAX_DECIMAL_COUNT} decimals`;

export const lineItemSchema = z.object({
  id: idSchema,
  description: createRequiredTextSchema(
    MAX_DESCRIPTION_LENGTH,
    'Describe the work or the part',
  ),
  qty: createNumberSchema(QUANTITY_MESSAGE)
    .positive(QUANTITY_MESSAGE)
    .max(MAX_QUANTITY, `Enter at most ${MAX_QUANTITY.toLocaleString('en-US')}`)
    .refine(hasAllowedDecimalCount, QUANTITY_MESSAGE),
  unitPrice: amountSchema,
  taxable: z.boolean(),
  sort: z.number().int(),
});

const documentSchema = z.object({
  clientId: idSchema.nullable(),
  lineItems: z
    .array(lineItemSchema)
    .max(MAX_LINE_ITEM_COUNT, `Use at most ${MAX_LINE_ITEM_COUNT} lines`),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
});

export const quoteSchema = documentSchema.extend({validUntil: dateSchema});

export const invoiceSchema = documentSchema.extend({
  dueDate: dateSchema,
  reminderDays: reminderDaysSchema,
});
