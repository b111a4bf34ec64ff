import {z} from 'zod/v3';
import {quoteSchema} from '../../domain/schemas/document.js';
import {idSchema} from '../../domain/schemas/fields.js';
import {portionSchema} from '../../domain/schemas/portion.js';
import {sendRequestSchema} from '../issuing/sendRequestSchema.js';
import {convertQuoteToInvoice} from './convertQuoteToInvoice.js';
import {createProgressInvoice} from './createProgressInvoice.js';
import {sendQuote} from './sendQuote.js';

export const QUOTE_OPERATIONS = {
  convertQuoteToInvoice: {
    schema: z.object({quoteId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: convertQuoteToInvoice,
  },
  createProgressInvoice: {
    schema: z.object({
      quoteId: idSchema,
      invoiceId: idSchema,
      portion: portionSchema,
    }),
    access: 'owner',
    requiresSubscription: true,
    handler: createProgressInvoice,
  },
  sendQuote: {
    schema: sendRequestSchema.extend({
      quoteId: idSchema,
      expectedContent: quoteSchema,
    }),
    access: 'owner',
    requiresSubscription: true,
    handler: sendQuote,
  },
};
