import {pickFields} from '../../domain/collections.js';
import {isQuoteApproved} from '../../domain/quotes/status.js';
import {approvalSchema} from '../../domain/schemas/approval.js';
import {quoteSchema} from '../../domain/schemas/document.js';
import {storeSignature} from '../files/storeSignature.js';
import {requireRecord, updateRecord} from '../firestore/records.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotApproved, assertNotExpired} from './assertQuoteStatus.js';
import {enqueueSignedCopy} from './enqueueSignedCopy.js';
import {ensureSignableQuote} from './ensureSignableQuote.js';
import {preparePublication} from './preparePublication.js';
import {recordApproval} from './recordApproval.js';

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

/** Stores the signature and queues the signed copy. Returns the quote's changes. */
async function saveSignature(
  context,
  transaction,
  {quote, business, client, approval: {approvedName, signature, termsText}},
) {
  await enqueueSignedCopy(context, transaction, {
    quote: {...quote, approvedName},
    business,
    client,
  });
  const {snapshot} = quote;
  return {
    approvedName,
    approvalSignatureUrl: await storeSignature(context.db, transaction, {
      signature,
      businessId: business.id,
      scope: 'owner',
    }),
    snapshot: {...snapshot, business: {...snapshot.business, termsText}},
  };
}

async function commitApproval(
  context,
  transaction,
  {quote, content, approval, updatedAt},
) {
  const {db, clock} = context;
  const isSigned = Boolean(approval.signature);
  const approvedAt = Math.min(approval.approvedAt, clock.now());
  if (!isSigned) {
    assertNotExpired(
      {...quote, ...content},
      {time: approvedAt, timeZone: context.business.timeZone},
    );
  }

  // Only a signature overrides the rate at which the quote was sent.
  const taxRatePct = isSigned
    ? approval.taxRatePct
    : (quote.taxRatePct ?? approval.taxRatePct);
  const {business, client, businessChanges, ...publication} =
    await preparePublication(context, transaction, {
      quote,
      edits: {...content, taxRatePct},
      expectedContent: content,
    });
  const changes = {
    taxRatePct,
    ...publication.changes,
    approvalMethod: approval.approvalMethod,
    approvedAt,
    pendingRevision: findSupersededEdit(quote, content),
    updatedAt: Math.max(updatedAt, quote.updatedAt),
  };
  const signatureChanges =
    isSigned &&
    (await saveSignature(context, transaction, {
      quote: {...quote, ...changes},
      business,
      client,
      approval,
    }));

  if (businessChanges) {
    const businessRef = db.doc(`businesses/${business.id}`);
    updateRecord(transaction, businessRef, businessChanges);
  }
  recordApproval(context, transaction, {
    quote,
    changes: {...changes, ...signatureChanges},
  });
}

/**
 * Approves the content in the op's payload, whatever was edited since, and
 * numbers a draft. A superseded edit stays in `pendingRevision`.
 */
export async function applyApprovalOp(context, {recordId, payload}) {
  const {db, business} = context;
  const content = parseInput(quoteSchema, payload);
  const approval = parseInput(approvalSchema, payload);
  const {signature, approvedAt} = approval;
  const recordRef = db.doc(`quotes/${recordId}`);
  const quoteRef = signature
    ? await ensureSignableQuote(context, recordRef, {content, approvedAt})
    : recordRef;

  await runSendTransaction(db, async transaction => {
    const quote = requireRecord(await transaction.get(quoteRef), business.id);
    if (!hasEqualFields(quoteSchema, quote, content)) {
      assertNotApproved(quote);
    }
    const isFirstSignature = signature && !quote.approvalSignatureUrl;
    if (!isQuoteApproved(quote) || isFirstSignature) {
      await commitApproval(context, transaction, {
        quote,
        content,
        approval,
        updatedAt: payload.updatedAt,
      });
    }
  });
  return [quoteRef];
}
