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

/** Without the totals, which are stale in a draft once the tax rate changes. */
const editableFieldsSchema = quoteSchema.omit({
  subtotal: true,
  tax: true,
  total: true,
});

/** The schema selects the compared fields and gives them a fixed key order. */
function hasEqualFields(schema, first, second) {
  const [firstJson, secondJson] = [first, second].map(quote =>
    JSON.stringify(schema.safeParse(quote).data),
  );
  return firstJson === secondJson;
}

/** Returns the newest stored content if it differs from `content`, or null. */
function findSupersededEdit(quote, content) {
  const edit =
    quote.pendingRevision ?? pickFields(quote, Object.keys(quoteSchema.shape));
  return hasEqualFields(editableFieldsSchema, edit, content) ? null : edit;
}

/**
 * Approves the content in the op's payload, whatever was edited since, and
 * numbers a draft. A superseded edit stays in `pendingRevision`.
 */
export async function applyApprovalOp(context, {recordId, payload}) {
  const {db, clock, business} = context;
  const {approvalMethod, approvedAt, taxRatePct, ...content} = parseInput(
    approvalSchema,
    payload,
  );
  const time = Math.min(approvedAt, clock.now());
  const quoteRef = db.doc(`quotes/${recordId}`);

  await runSendTransaction(db, async transaction => {
    const quote = requireRecord(await transaction.get(quoteRef), business.id);
    if (isQuoteApproved(quote) && hasEqualFields(quoteSchema, quote, content)) {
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
        pendingRevision: findSupersededEdit(quote, content),
        updatedAt: Math.max(payload.updatedAt, quote.updatedAt),
      },
    });
  });
  return [quoteRef];
}
