import {z} from 'zod/v3';
import {invoiceSchema} from '../../domain/schemas/document.js';
import {idSchema} from '../../domain/schemas/fields.js';
import {sendRequestSchema} from '../issuing/sendRequestSchema.js';
import {sendInvoice} from './sendInvoice.js';
import {voidInvoice} from './voidInvoice.js';

export const INVOICE_OPERATIONS = {
  sendInvoice: {
    schema: sendRequestSchema.extend({
      invoiceId: idSchema,
      expectedContent: invoiceSchema,
    }),
    access: 'owner',
    requiresSubscription: true,
    handler: sendInvoice,
  },
  voidInvoice: {
    schema: z.object({invoiceId: idSchema, duplicateId: idSchema.nullish()}),
    access: 'owner',
    requiresSubscription: true,
    handler: voidInvoice,
  },
};
