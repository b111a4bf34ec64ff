import {pickFields} from '../collections.js';
import {addDaysToDate} from '../dates/calendar.js';
import {DOCUMENT_KINDS} from './kinds.js';
import {calculateDocumentTotals} from './pricing.js';

const QUOTE_VALIDITY_DAYS = 30;

/** Returns the fields that the owner writes, with recalculated totals. */
export function getDocumentContent({kind, document, business}) {
  return {
    ...pickFields(document, Object.keys(DOCUMENT_KINDS[kind].schema.shape)),
    ...calculateDocumentTotals(document, business),
  };
}

/**
 * Returns a new draft with the client, lines and notes of `source`. Its dates
 * count from `today`, and its tax follows the business's current rate.
 */
export function buildDraft({kind, source, business, today}) {
  const {clientId, lineItems = [], notes = ''} = source;
  const kindFields =
    kind === 'quote'
      ? {validUntil: addDaysToDate(today, QUOTE_VALIDITY_DAYS)}
      : {
          dueDate: addDaysToDate(today, business.termsDays),
          reminderDays: source.reminderDays ?? business.reminderDays,
          amountPaid: 0,
        };
  return {
    status: 'draft',
    clientId,
    lineItems,
    notes,
    ...calculateDocumentTotals({lineItems}, business),
    ...kindFields,
  };
}
