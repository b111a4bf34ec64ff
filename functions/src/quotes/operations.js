import {z} from 'zod/v3';
import {quoteSchema} from '../../domain/schemas/document.js';
import {idSchema} from '../../domain/schemas/fields.js';
import {sendRequestSchema} from '../issuing/sendRequestSchema.js';
import {convertQuoteToInvoice} from './convertQuoteToInvoice.js';
import {sendQuote} from './sendQuote.js';

export const QUOTE_OPERATIONS = {
  convertQuoteToInvoice: {
    schema: z.object({quoteId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: convertQuoteToInvoice,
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
