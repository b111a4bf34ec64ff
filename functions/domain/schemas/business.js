import {z} from 'zod/v3';
import {
  MAX_ADDRESS_LENGTH,
  MAX_DECIMAL_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_PREFIX_LENGTH,
  MAX_TAX_RATE_PCT,
  MAX_TERMS_DAYS,
} from '../limits.js';
import {CURRENCIES} from '../money/currencies.js';
import {
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  hasAllowedDecimalCount,
  mediaUrlSchema,
  optionalEmailSchema,
  reminderDaysSchema,
} from './fields.js';

export const FIRST_DOCUMENT_NUMBER = 1001;
export const DEFAULT_REMINDER_DAYS = [-3, 0, 7];

const TAX_RATE_MESSAGE = `Enter a rate from 0 to ${MAX_TAX_RATE_PCT}, with up to ${MAX_DECIMAL_COUNT} decimals`;
const TERMS_MESSAGE = `Enter a number of days from 0 to ${MAX_TERMS_DAYS}`;

function isSupportedByIntl({locale, timeZone}) {
  try {
    Intl.DateTimeFormat(locale, {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const businessSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your business name'),
  logoUrl: mediaUrlSchema.nullable(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH),
  email: optionalEmailSchema,
  taxNumber: createTextSchema(MAX_NAME_LENGTH),
  taxLabel: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    'Enter a name for the tax, like Sales tax or VAT',
  ),
  taxRatePct: createNumberSchema(TAX_RATE_MESSAGE)
    .min(0, TAX_RATE_MESSAGE)
    .max(MAX_TAX_RATE_PCT, TAX_RATE_MESSAGE)
    .refine(hasAllowedDecimalCount, TAX_RATE_MESSAGE),
  currency: z.enum(Object.keys(CURRENCIES), {message: 'Choose a currency'}),
  termsDays: createNumberSchema(TERMS_MESSAGE)
    .int(TERMS_MESSAGE)
    .min(0, TERMS_MESSAGE)
    .max(MAX_TERMS_DAYS, TERMS_MESSAGE),
  paymentInstructions: createTextSchema(MAX_NOTES_LENGTH),
  termsText: createTextSchema(MAX_NOTES_LENGTH),
  template: z.enum(['A', 'B', 'C']),
  invoicePrefix: createTextSchema(MAX_PREFIX_LENGTH),
  reminderDays: reminderDaysSchema,
  timeZone: z
    .string()
    .refine(timeZone => isSupportedByIntl({timeZone}), 'Choose a time zone'),
  locale: z
    .string()
    .refine(locale => isSupportedByIntl({locale}), 'Choose a number format'),
  country: z.string().regex(/^[A-Z]{2}$/, 'Choose a country'),
});

export const businessSetupSchema = businessSchema.extend({
  ownerName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name'),
});
