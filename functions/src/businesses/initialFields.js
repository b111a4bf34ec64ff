import {FIRST_DOCUMENT_NUMBER} from '../../domain/schemas/business.js';

/** The server fields of a new business. */
export const INITIAL_BUSINESS_FIELDS = {
  nextNumber: FIRST_DOCUMENT_NUMBER,
  nextQuoteNumber: FIRST_DOCUMENT_NUMBER,
  currencyLocked: false,
  processorAccountId: null,
  processorStatus: 'not_connected',
  clientFeeEnabled: false,
  subscriptionActive: false,
  subscription: null,
};
