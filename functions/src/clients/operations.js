import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {deleteClient} from './deleteClient.js';

export const CLIENT_OPERATIONS = {
  deleteClient: {
    schema: z.object({clientId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: deleteClient,
  },
};
