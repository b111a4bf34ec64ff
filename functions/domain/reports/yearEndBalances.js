import {sumBy, sumByKey} from '../collections.js';
import {getRangeInstants} from '../dates/calendar.js';
import {isPaymentActive} from '../invoices/payments.js';
import {summarizeReceivables} from '../invoices/receivables.js';
import {getStoredInvoiceStatus} from '../invoices/status.js';
import {getYearRange} from './dateRanges.js';

function replaceAmountPaid(invoice, amountPaid) {
  const updatedInvoice = {...invoice, amountPaid};
  return {...updatedInvoice, status: getStoredInvoiceStatus(updatedInvoice)};
}

/**
 * Returns the balances of 31 December of `year`. `issuedInvoices` excludes drafts
 * and void invoices. `unappliedAmount` is the money received that no balance
 * absorbs: deposits on unsent invoices, overpayments and payments on void invoices.
 */
export function getYearEndBalances({year, issuedInvoices, payments, timeZone}) {
  const range = getYearRange(year);
  const {end} = getRangeInstants(range, timeZone);
  const receivedPayments = payments.filter(
    payment => isPaymentActive(payment) && payment.paidAt < end,
  );
  const paidByInvoiceId = sumByKey(
    receivedPayments,
    payment => payment.invoiceId,
    payment => payment.amount,
  );
  const getAmountPaid = invoice => paidByInvoiceId.get(invoice.id) ?? 0;
  const invoices = issuedInvoices.filter(
    invoice => invoice.issueDate <= range.endDate,
  );
  const unpaidInvoices = invoices
    .filter(invoice => getAmountPaid(invoice) < invoice.total)
    .map(invoice => replaceAmountPaid(invoice, getAmountPaid(invoice)))
    .sort((first, second) => first.sentAt - second.sentAt);
  const appliedAmount = sumBy(invoices, invoice =>
    Math.min(getAmountPaid(invoice), invoice.total),
  );

  return {
    ...summarizeReceivables(unpaidInvoices, range.endDate),
    unpaidInvoices,
    unappliedAmount:
      sumBy(receivedPayments, payment => payment.amount) - appliedAmount,
  };
}
