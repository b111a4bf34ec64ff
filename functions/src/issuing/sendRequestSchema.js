import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';

/** A phone repeats `requestId` when it retries, and makes a new one to resend. */
export const sendRequestSchema = z.object({
  requestId: idSchema,
  delivery: z.enum(['email', 'link']),
});
