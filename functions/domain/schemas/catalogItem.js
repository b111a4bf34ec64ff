import {lineItemSchema} from './document.js';

export const catalogItemSchema = lineItemSchema.pick({
  description: true,
  unitPrice: true,
  taxable: true,
});
