import {businessSchema} from '../../domain/schemas/business.js';
import {OperationError} from '../operations/OperationError.js';
import {applyContentOp, assertNotDeletion} from '../sync/applyContentOp.js';

function assertEditable(business, changes) {
  assertNotDeletion(business, changes);
  const {currency = business.currency} = changes;
  if (business.currencyLocked && currency !== business.currency) {
    throw new OperationError(
      'currency-locked',
      `currency is locked to ${business.currency}, received ${currency}`,
    );
  }
}

/** Creation is the `createBusiness` operation. */
export function applyBusinessOp(context, syncOp) {
  return applyContentOp(context, syncOp, {
    schema: businessSchema,
    prepareUpdate: assertEditable,
  });
}
