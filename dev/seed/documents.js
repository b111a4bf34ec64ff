import {randomUUID} from 'node:crypto';
import {getLocalDate} from '../../functions/domain/dates/calendar.js';
import {buildDraft} from '../../functions/domain/documents/drafts.js';
import {DOCUMENT_KINDS} from '../../functions/domain/documents/kinds.js';
import {markDocumentViewed} from '../../functions/src/pages/markDocumentViewed.js';
import {BUSINESS} from './business.js';
import {CLIENTS} from './clients.js';
import {JOBS} from './jobs.js';
import {createOwnerRecord, runOwnerOperation} from './operations.js';

// An action is `(context, {kind, id, client, job})`. `client` is a key of
// CLIENTS and `job` a key of JOBS.

function createDraft(context, {kind, id, client, job}) {
  const draft = buildDraft({
    kind,
    source: {...JOBS[job], clientId: CLIENTS[client].id},
    business: BUSINESS,
    today: getLocalDate(context.clock.now(), BUSINESS.timeZone),
  });
  return createOwnerRecord(context, DOCUMENT_KINDS[kind].table, {...draft, id});
}

export async function sendDocument(context, {kind, id, client}) {
  const draft = await context.db
    .doc(`${DOCUMENT_KINDS[kind].table}/${id}`)
    .get();
  const request = {
    requestId: randomUUID(),
    delivery: CLIENTS[client].email ? 'email' : 'link',
    expectedContent: draft.data(),
  };
  return kind === 'quote'
    ? runOwnerOperation(context, 'sendQuote', {...request, quoteId: id})
    : runOwnerOperation(context, 'sendInvoice', {...request, invoiceId: id});
}

export const DOCUMENT_ACTIONS = {
  drafted: createDraft,
  sent: sendDocument,
  viewed: (context, {kind, id}) =>
    markDocumentViewed(context, {kind, documentId: id}),
};

/**
 * Returns a step for each key of `actions` that `entry` has. Its value there is
 * the step's `daysAgo`, and `drafted` defaults to `sent`.
 */
export function createDocumentSteps(kind, entry, actions) {
  const document = {drafted: entry.sent, ...entry, kind, id: randomUUID()};
  return Object.entries(actions)
    .filter(([name]) => name in document)
    .map(([name, runAction]) => ({
      daysAgo: document[name],
      run: context => runAction(context, document),
    }));
}
