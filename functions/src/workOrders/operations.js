import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {newWorkOrderSchema} from '../../domain/schemas/workOrder.js';
import {convertQuoteToWorkOrder} from './convertQuoteToWorkOrder.js';
import {createWorkOrderInvoice} from './createWorkOrderInvoice.js';

export const WORK_ORDER_OPERATIONS = {
  convertQuoteToWorkOrder: {
    schema: newWorkOrderSchema.extend({quoteId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: convertQuoteToWorkOrder,
  },
  createWorkOrderInvoice: {
    schema: z.object({workOrderId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: createWorkOrderInvoice,
  },
};
