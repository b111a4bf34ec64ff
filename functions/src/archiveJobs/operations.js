import {z} from 'zod/v3';
import {closeYear} from './closeYear.js';
import {exportArchive} from './exportArchive.js';

export const ARCHIVE_OPERATIONS = {
  closeYear: {
    schema: z.object({year: z.number().int().min(1970)}),
    access: 'owner',
    requiresSubscription: true,
    handler: closeYear,
  },
  exportArchive: {
    schema: z.object({}),
    access: 'owner',
    requiresSubscription: false,
    handler: exportArchive,
  },
};
