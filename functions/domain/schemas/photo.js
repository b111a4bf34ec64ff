import {z} from 'zod/v3';
import {MAX_NAME_LENGTH} from '../limits.js';
import {
  createTextSchema,
  epochMsSchema,
  idSchema,
  mediaUrlSchema,
} from './fields.js';

export const photoSchema = z.object({
  workOrderId: idSchema,
  url: mediaUrlSchema.nullable(),
  caption: createTextSchema(MAX_NAME_LENGTH),
  takenAt: epochMsSchema,
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
