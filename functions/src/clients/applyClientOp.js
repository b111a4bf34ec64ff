import {clientSchema} from '../../domain/schemas/client.js';
import {applyContentOp, assertNotDeletion} from '../sync/applyContentOp.js';

/** Deletion is the `deleteClient` operation, which checks for documents. */
export function applyClientOp(context, syncOp) {
  return applyContentOp(context, syncOp, {
    schema: clientSchema,
    initialFields: {},
    prepareUpdate: assertNotDeletion,
  });
}
