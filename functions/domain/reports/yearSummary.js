import {groupBy, sumBy} from '../collections.js';
import {calculatePaymentFields} from '../invoices/payments.js';
import {summarizeReceivables} from '../invoices/receivables.js';
import {isInvoiceUnpaid} from '../invoices/status.js';
import {getRangeInstants, getYearRange, isDateInRange} from './dateRanges.js';
import {
  listRevenueEntries,
  sliceRevenueEntries,
  sumRevenue,
  sumRevenueByMethod,
  sumRevenueByMonth,
} from './revenue.js';

/** Returns `invoices` with only the payments dated before `epochMs` applied. */
function getInvoicesAsOf(invoices, payments, epochMs) {
  const paymentsByInvoiceId = groupBy(
    payments.filter(payment => payment.paidAt < epochMs),
    payment => payment.invoiceId,
  );
  return invoices.map(invoice => ({
    ...invoice,
    ...calculatePaymentFields(
      invoice,
      paymentsByInvoiceId.get(invoice.id) ?? [],
    ),
  }));
}

/**
 * Returns the figures of the year-close confirmation and pack. Unpaid balances
 * are those of 31 December, so they do not depend on the day of the close.
 */
export function summarizeYear({year, invoices, payments, timeZone}) {
  const range = getYearRange(year);
  const entries = sliceRevenueEntries(
    listRevenueEntries(payments),
    range,
    timeZone,
  );
  const issuedInvoices = invoices.filter(
    ({status, issueDate}) =>
      status !== 'draft' && status !== 'void' && issueDate <= range.endDate,
  );
  const yearInvoices = issuedInvoices.filter(invoice =>
    isDateInRange(invoice.issueDate, range),
  );
  const unpaidInvoices = getInvoicesAsOf(
    issuedInvoices,
    payments,
    getRangeInstants(range, timeZone).end,
  )
    .filter(isInvoiceUnpaid)
    .sort((first, second) => first.sentAt - second.sentAt);

  return {
    ...summarizeReceivables(unpaidInvoices, range.endDate),
    year,
    range,
    entries,
    revenue: sumRevenue(entries),
    months: sumRevenueByMonth(entries, range, timeZone),
    methods: sumRevenueByMethod(entries),
    invoicedAmount: sumBy(yearInvoices, invoice => invoice.total),
    invoicedTax: sumBy(yearInvoices, invoice => invoice.tax),
    unpaidInvoices,
  };
}

/** Returns the `{label, amount}` totals of a year summary, in display order. */
export function listYearTotals(summary) {
  return [
    {label: 'Revenue received', amount: summary.revenue},
    {label: 'Total invoiced', amount: summary.invoicedAmount},
    {label: 'Tax invoiced', amount: summary.invoicedTax},
    {label: 'Unpaid at year end', amount: summary.outstandingAmount},
  ];
}
