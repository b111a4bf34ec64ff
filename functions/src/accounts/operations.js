import {z} from 'zod/v3';
import {deleteAccount} from './deleteAccount.js';

export const ACCOUNT_OPERATIONS = {
  deleteAccount: {
    schema: z.object({businessName: z.string().default('')}),
    access: 'signedIn',
    requiresSubscription: false,
    handler: deleteAccount,
  },
};
