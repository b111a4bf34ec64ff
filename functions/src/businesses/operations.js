import {businessSetupSchema} from '../../domain/schemas/business.js';
import {nextNumberSchema} from '../../domain/schemas/nextNumber.js';
import {createBusiness} from './createBusiness.js';
import {setNextInvoiceNumber} from './setNextInvoiceNumber.js';

export const BUSINESS_OPERATIONS = {
  createBusiness: {
    schema: businessSetupSchema,
    access: 'signedIn',
    requiresSubscription: false,
    handler: createBusiness,
  },
  setNextInvoiceNumber: {
    schema: nextNumberSchema,
    access: 'owner',
    requiresSubscription: true,
    handler: setNextInvoiceNumber,
  },
};
