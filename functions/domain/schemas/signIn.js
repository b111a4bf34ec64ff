import {z} from 'zod/v3';
import {SECOND_MS} from '../dates/durations.js';
import {emailSchema} from './fields.js';

export const CODE_LENGTH = 6;

/** The minimum time between two code requests for one email. */
export const CODE_REQUEST_INTERVAL_MS = 30 * SECOND_MS;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email`;

export const codeRequestSchema = z.object({email: emailSchema});

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string({message: CODE_MESSAGE})
    .trim()
    .length(CODE_LENGTH, CODE_MESSAGE)
    .regex(/^\d+$/, CODE_MESSAGE),
});
