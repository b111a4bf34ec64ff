import {UNPAID_STATUSES} from '../invoices/status.js';
import {normalizeSearchText, splitSearchWords} from '../search.js';
import {DOCUMENT_KINDS} from './kinds.js';

/** The filters of each list, in display order. `statuses` are derived ones. */
export const DOCUMENT_FILTERS = {
  quote: [
    {value: 'all', label: 'All'},
    {value: 'awaiting', label: 'Awaiting reply', statuses: ['sent', 'viewed']},
    {value: 'draft', label: 'Draft', statuses: ['draft']},
    {value: 'approved', label: 'Approved', statuses: ['approved']},
    {value: 'converted', label: 'Converted', statuses: ['converted']},
    {value: 'declined', label: 'Declined', statuses: ['declined']},
    {value: 'expired', label: 'Expired', statuses: ['expired']},
  ],
  invoice: [
    {value: 'all', label: 'All'},
    {value: 'overdue', label: 'Overdue', statuses: ['overdue']},
    {value: 'unpaid', label: 'Unpaid', statuses: UNPAID_STATUSES},
    {value: 'draft', label: 'Draft', statuses: ['draft']},
    {value: 'sent', label: 'Sent', statuses: ['sent', 'viewed']},
    {value: 'partial', label: 'Partial', statuses: ['partial']},
    {value: 'paid', label: 'Paid', statuses: ['paid']},
    {value: 'void', label: 'Void', statuses: ['void']},
  ],
};

const DEADLINE_STATUSES = ['sent', 'viewed', 'partial', 'overdue'];

function getSortKeys(document, status) {
  if (status === 'draft' || status === 'approved') {
    return {rank: 0, order: -document.updatedAt};
  }
  return DEADLINE_STATUSES.includes(status)
    ? {rank: 1, order: Date.parse(document.dueDate ?? document.validUntil)}
    : {rank: 2, order: -document.sentAt};
}

/**
 * Returns `{document, status}` entries: first drafts and approved quotes, then
 * those in DEADLINE_STATUSES by deadline, then the rest, newest first.
 */
export function listDocumentEntries({kind, documents, today}) {
  return documents
    .map(document => {
      const status = DOCUMENT_KINDS[kind].getStatus(document, today);
      return {document, status, ...getSortKeys(document, status)};
    })
    .sort(
      (first, second) => first.rank - second.rank || first.order - second.order,
    );
}

/** Keeps the entries whose number and client name contain every word of `query`. */
export function searchDocumentEntries(entries, {query, clients}) {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    return entries;
  }
  const clientNames = new Map(
    clients.map(({id, name}) => [id, normalizeSearchText(name)]),
  );
  return entries.filter(({document}) => {
    const clientName = clientNames.get(document.clientId) ?? '';
    const number = document.number?.toLowerCase() ?? '';
    return words.every(
      word => clientName.includes(word) || number.includes(word),
    );
  });
}

export function filterDocumentEntries(entries, {statuses}) {
  return statuses
    ? entries.filter(({status}) => statuses.includes(status))
    : entries;
}
