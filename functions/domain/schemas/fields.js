// Forms and server operations share the schemas in this directory. Their
// messages are shown to users beside the field.
import {z} from 'zod/v3';
import {
  MAX_AMOUNT,
  MAX_DECIMAL_COUNT,
  MAX_EMAIL_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_OFFSET_DAYS,
} from '../limits.js';
import {formatCount} from '../text.js';

export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}`);
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** A form holds null for an empty number field and NaN for unparsable text. */
export function createNumberSchema(invalidMessage) {
  return z.number({message: invalidMessage}).finite(invalidMessage);
}

export function hasAllowedDecimalCount(number) {
  return Number(number.toFixed(MAX_DECIMAL_COUNT)) === number;
}

/** Excludes `/` and `.`, so that an id is always one Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const epochMsSchema = z.number().int().nonnegative().max(Date.UTC(9999));

export const dateSchema = z
  .string({message: 'Choose a date'})
  .date('Choose a date');

export const mediaUrlSchema = z.string().regex(/^\/media\/[\w-]{1,200}$/);

const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';
const emailAddressSchema = z.string().email();

export const optionalEmailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .refine(
    email => email === '' || emailAddressSchema.safeParse(email).success,
    INVALID_EMAIL_MESSAGE,
  );

export const emailSchema = optionalEmailSchema.refine(
  email => email !== '',
  INVALID_EMAIL_MESSAGE,
);

const AMOUNT_LIMIT_MESSAGE = `An amount can have at most ${String(MAX_AMOUNT).length} digits`;

export const amountSchema = createNumberSchema('Enter a valid amount')
  .int()
  .min(-MAX_AMOUNT, AMOUNT_LIMIT_MESSAGE)
  .max(MAX_AMOUNT, AMOUNT_LIMIT_MESSAGE);

const OFFSET_LIMIT_MESSAGE = `Choose up to ${MAX_REMINDER_OFFSET_DAYS} days from the due date`;

export const reminderDaysSchema = z
  .array(
    z
      .number()
      .int()
      .min(-MAX_REMINDER_OFFSET_DAYS, OFFSET_LIMIT_MESSAGE)
      .max(MAX_REMINDER_OFFSET_DAYS, OFFSET_LIMIT_MESSAGE),
  )
  .max(MAX_REMINDER_COUNT, `Choose at most ${MAX_REMINDER_COUNT} reminders`);
