import {z} from 'zod/v3';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalEmailSchema,
} from './fields.js';

export const clientSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the client’s name'),
  email: optionalEmailSchema,
  phone: createTextSchema(MAX_PHONE_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  archived: z.boolean(),
});
