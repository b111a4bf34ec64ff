import {getInvoiceStatus} from '../invoices/status.js';
import {getQuoteStatus} from '../quotes/status.js';
import {invoiceSchema, quoteSchema} from '../schemas/document.js';

/** What differs between a quote and an invoice in the code that they share. */
export const DOCUMENT_KINDS = {
  quote: {
    table: 'quotes',
    label: 'Quote',
    publicPath: '/q',
    schema: quoteSchema,
    getStatus: getQuoteStatus,
  },
  invoice: {
    table: 'invoices',
    label: 'Invoice',
    publicPath: '/i',
    schema: invoiceSchema,
    getStatus: getInvoiceStatus,
  },
};

/** Returns the link that the client opens. */
export function getPublicUrl({serverUrl, kind, publicToken}) {
  return `${serverUrl}${DOCUMENT_KINDS[kind].publicPath}/${publicToken}`;
}
