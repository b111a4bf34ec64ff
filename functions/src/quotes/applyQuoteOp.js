import {findLimitIssue} from '../../domain/documents/validation.js';
import {findClientChangeIssue} from '../../domain/quotes/revisions.js';
import {quoteSchema} from '../../domain/schemas/document.js';
import {OperationError} from '../operations/OperationError.js';
import {applyContentOp} from '../sync/applyContentOp.js';
import {findChangedField} from '../sync/findChangedField.js';
import {applyApprovalOp} from './applyApprovalOp.js';
import {assertNotApproved} from './assertQuoteStatus.js';

const contentSchema = quoteSchema.extend({
  pendingRevision: quoteSchema.nullish(),
});

function findQuoteIssue(quote, business) {
  const {number, pendingRevision} = quote;
  if (!pendingRevision) {
    return findLimitIssue(quote, business);
  }
  if (!number) {
    return {
      field: 'pendingRevision',
      message: 'This quote hasn’t been sent. Edit the draft instead.',
    };
  }
  return (
    findClientChangeIssue(quote, pendingRevision) ??
    findLimitIssue({...quote, ...pendingRevision}, business)
  );
}

/** An issued quote accepts only `pendingRevision`; once approved, only null. */
function assertEditable(quote, {pendingRevision, updatedAt, ...changes}) {
  if (quote.status === 'draft') {
    return;
  }
  const changedField = findChangedField(quote, changes);
  if (changedField || pendingRevision) {
    assertNotApproved(quote);
  }
  if (changedField) {
    throw new OperationError(
      'quote-sent',
      `field ${changedField} of sent quoteId ${quote.id} is read-only`,
    );
  }
}

export function applyQuoteOp(context, syncOp) {
  if (syncOp.payload.status === 'approved') {
    return applyApprovalOp(context, syncOp);
  }
  return applyContentOp(context, syncOp, {
    schema: contentSchema,
    initialFields: {status: 'draft'},
    findIssue: quote => findQuoteIssue(quote, context.business),
    prepareUpdate: assertEditable,
  });
}
