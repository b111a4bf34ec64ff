import {z} from 'zod/v3';
import {pickFields} from '../../domain/collections.js';
import {isQuoteApproved} from '../../domain/quotes/status.js';
import {businessSchema} from '../../domain/schemas/business.js';
import {quoteSchema} from '../../domain/schemas/document.js';
import {epochMsSchema} from '../../domain/schemas/fields.js';
import {requireRecord, updateRecord} from '../firestore/records.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotApproved, assertNotExpired} from './assertQuoteStatus.js';
import {preparePublication} from './preparePublication.js';
import {recordApproval} from './recordApproval.js';

const approvalSchema = quoteSchema.extend({
  approvalMethod: z.literal('manual'),
  approvedAt: epochMsSchema,
  // The business's rate can change before a draft's approval is replayed.
  taxRatePct: businessSchema.shape.taxRatePct.optional(),
});

/** The schema selects the content fields and gives them a fixed key order. */
function hasEqualContent(first, second) {
  const [firstJson, secondJson] = [first, second].map(quote =>
    JSON.stringify(quoteSchema.safeParse(quote).data),
  );
  return firstJson === secondJson;
}

/** Returns the stored edit that loses to the approval of `content`, or null. */
function findSupersededEdit(quote, {content, updatedAt}) {
  const edit =
    quote.status === 'draft' && quote.updatedAt > updatedAt
      ? pickFields(quote, Object.keys(quoteSchema.shape))
      : quote.pendingRevision;
  return edit && !hasEqualContent(edit, content) ? edit : null;
}

/**
 * Approves the content in the op's payload, whatever was edited since, and
 * numbers a draft. A superseded edit stays in `pendingRevision`.
 */
export async function applyApprovalOp(context, {recordId, payload}) {
  const {db, clock, business} = context;
  const {updatedAt} = payload;
  const {approvalMethod, approvedAt, taxRatePct, ...content} = parseInput(
    approvalSchema,
    payload,
  );
  const time = Math.min(approvedAt, clock.now());
  const quoteRef = db.doc(`quotes/${recordId}`);

  await runSendTransaction(db, async transaction => {
    const quote = requireRecord(await transaction.get(quoteRef), business.id);
    if (isQuoteApproved(quote) && hasEqualContent(quote, content)) {
      return;
    }
    assertNotApproved(quote);
    assertNotExpired(
      {...quote, ...content},
      {time, timeZone: business.timeZone},
    );

    const {changes, businessChanges} = await preparePublication(
      context,
      transaction,
      {
        quote,
        edits: {...content, taxRatePct: quote.taxRatePct ?? taxRatePct},
        expectedContent: content,
      },
    );
    if (businessChanges) {
      const businessRef = db.doc(`businesses/${business.id}`);
      updateRecord(transaction, businessRef, businessChanges);
    }
    recordApproval(context, transaction, {
      quote,
      changes: {
        ...changes,
        approvalMethod,
        approvedAt: time,
        pendingRevision: findSupersededEdit(quote, {content, updatedAt}),
        updatedAt: Math.max(updatedAt, quote.updatedAt),
      },
    });
  });
  return [quoteRef];
}
