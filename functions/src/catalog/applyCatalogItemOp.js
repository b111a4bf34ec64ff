import {catalogItemSchema} from '../../domain/schemas/catalogItem.js';
import {applyContentOp} from '../sync/applyContentOp.js';

export function applyCatalogItemOp(context, syncOp) {
  return applyContentOp(context, syncOp, {
    schema: catalogItemSchema,
    initialFields: {},
  });
}
