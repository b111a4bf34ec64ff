import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {sendReminder} from './sendReminder.js';

export const REMINDER_OPERATIONS = {
  sendReminder: {
    schema: z.object({invoiceId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: sendReminder,
  },
};
