import {sumBy} from '../collections.js';
import {getYearRange, isDateInRange} from './dateRanges.js';
import {
  listRevenueEntries,
  sliceRevenueEntries,
  sumRevenue,
  sumRevenueByMethod,
  sumRevenueByMonth,
} from './revenue.js';
import {getYearEndBalances} from './yearEndBalances.js';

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
    ({status}) => status !== 'draft' && status !== 'void',
  );
  const yearInvoices = issuedInvoices.filter(invoice =>
    isDateInRange(invoice.issueDate, range),
  );
  const records = {issuedInvoices, payments, timeZone};

  return {
    ...getYearEndBalances({...records, year}),
    openingBalances: getYearEndBalances({...records, year: year - 1}),
    year,
    range,
    entries,
    revenue: sumRevenue(entries),
    months: sumRevenueByMonth(entries, range, timeZone),
    methods: sumRevenueByMethod(entries),
    invoicedAmount: sumBy(yearInvoices, invoice => invoice.total),
    invoicedTax: sumBy(yearInvoices, invoice => invoice.tax),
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

/** Returns `{label, amount}` rows that add up to `summary.outstandingAmount`. */
export function listReconciliationRows(summary) {
  const {openingBalances, entries} = summary;
  const refunds = entries.filter(entry => entry.kind === 'refund');
  return [
    {label: 'Unpaid at year start', amount: openingBalances.outstandingAmount},
    {label: 'Total invoiced', amount: summary.invoicedAmount},
    {label: 'Revenue received', amount: sumBy(entries, entry => -entry.amount)},
    {
      label: 'Refunds, which do not reopen an invoice',
      amount: sumRevenue(refunds),
    },
    {
      label: 'Change in deposits, overpayments and payments on void invoices',
      amount: summary.unappliedAmount - openingBalances.unappliedAmount,
    },
  ];
}
