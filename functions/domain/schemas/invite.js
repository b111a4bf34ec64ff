import {z} from 'zod/v3';
import {MAX_NAME_LENGTH} from '../limits.js';
import {ROLE_LABELS} from '../members/roles.js';
import {createRequiredTextSchema, emailSchema} from './fields.js';

export const roleSchema = z.enum(Object.keys(ROLE_LABELS));

export const inviteSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter their name'),
  email: emailSchema,
  role: roleSchema,
});
