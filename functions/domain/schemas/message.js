import {z} from 'zod/v3';
import {MAX_MESSAGE_LENGTH} from '../limits.js';
import {
  createTextSchema,
  epochMsSchema,
  idSchema,
  mediaUrlSchema,
} from './fields.js';

export const messageSchema = z.object({
  channel: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH),
  hasPhoto: z.boolean(),
  photoUrl: mediaUrlSchema.nullable(),
  sentAt: epochMsSchema,
});
