import {countDaysBetween} from '~domain/dates/calendar';
import {formatDate} from '~domain/dates/format';
import {formatEventDate, formatShortDate} from '~domain/dates/relativeFormat';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {getBalanceDue, isInvoiceUnpaid} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {formatCount, joinDetails} from '~domain/text';

/** The statuses that a list describes by the time they were reached. */
const STATUS_EVENTS = {
  draft: {verb: 'Edited', timeField: 'updatedAt'},
  paid: {verb: 'Paid', timeField: 'paidAt'},
  void: {verb: 'Voided', timeField: 'voidedAt'},
  approved: {verb: 'Approved', timeField: 'approvedAt'},
  converted: {verb: 'Approved', timeField: 'approvedAt'},
  declined: {verb: 'Declined', timeField: 'declinedAt'},
};

/** Returns `date` with its distance from `today`: `Jan 25, 2027 · in 4 days`. */
export function describeDeadline(date, {business, today}) {
  const dayCount = countDaysBetween(today, date);
  const days = formatCount(Math.abs(dayCount), 'day');
  const distance = dayCount > 0 ? `in ${days}` : `${days} ago`;
  return joinDetails(
    formatDate(date, business),
    dayCount === 0 ? 'today' : distance,
  );
}

export function getDocumentTitle(kind, {number}) {
  const {label} = DOCUMENT_KINDS[kind];
  return number ? `${label} ${number}` : label;
}

function describeUnpaidInvoice({dueDate, amountPaid}, {business, today}) {
  const dueText = `Due ${formatShortDate(dueDate, {business, today})}`;
  const overdueDayCount = countDaysBetween(dueDate, today);
  return overdueDayCount > 0
    ? `${dueText}, ${formatCount(overdueDayCount, 'day')} late`
    : joinDetails(
        dueText,
        amountPaid > 0 && `${formatMoney(amountPaid, business)} paid`,
      );
}

function describeStatus({kind, document, status, ...context}) {
  if (status in STATUS_EVENTS) {
    const {verb, timeField} = STATUS_EVENTS[status];
    return `${verb} ${formatEventDate(document[timeField] ?? document.updatedAt, context)}`;
  }
  if (kind === 'invoice') {
    return describeUnpaidInvoice(document, context);
  }
  const verb = status === 'expired' ? 'Expired' : 'Expires';
  return `${verb} ${formatShortDate(document.validUntil, context)}`;
}

function getListedAmount({kind, document, business}) {
  if (document.status === 'draft') {
    return calculateDocumentTotals(document, business).total;
  }
  return kind === 'invoice' && isInvoiceUnpaid(document)
    ? getBalanceDue(document)
    : document.total;
}

/** Returns a list row's `{status, amount, detail}`. An unpaid invoice shows its balance. */
export function describeDocument({kind, document, business, today}) {
  const status = DOCUMENT_KINDS[kind].getStatus(document, today);
  return {
    status,
    amount: formatMoney(getListedAmount({kind, document, business}), business),
    detail: describeStatus({kind, document, status, business, today}),
  };
}
