import {z} from 'zod/v3';
import {epochMsSchema, idSchema} from '../../domain/schemas/fields.js';
import {MAX_GROUP_OP_COUNT} from '../../domain/sync/syncOps.js';
import {applySyncOps} from './applySyncOps.js';

const syncOpSchema = z.object({
  id: idSchema,
  table: z.string(),
  recordId: idSchema,
  op: z.enum(['upsert', 'delete']),
  // Each table's handler validates the other fields.
  payload: z
    .object({updatedAt: epochMsSchema, createdAt: epochMsSchema.optional()})
    .passthrough(),
});

export const SYNC_OPERATIONS = {
  applySyncOps: {
    schema: z.object({syncOps: z.array(syncOpSchema).max(MAX_GROUP_OP_COUNT)}),
    access: 'member',
    requiresSubscription: true,
    handler: applySyncOps,
  },
  getServerTime: {
    schema: z.object({}),
    access: 'signedIn',
    requiresSubscription: false,
    handler: ({clock}) => clock.now(),
  },
};
