import fc from 'fast-check';
import {sumBy} from '~domain/collections';
import {findSendIssue} from '~domain/documents/validation';
import {calculateTaxableSubtotal, calculateTotals} from '~domain/money/totals';
import {
  listActiveInvoices,
  listProgressInvoices,
  summarizeBilling,
} from '~domain/quotes/billing';
import {findBillingConflict} from '~domain/quotes/billingConflicts';
import {applyDeductions} from '~domain/quotes/deductions';
import {
  buildPortionLines,
  findPortionIssue,
} from '~domain/quotes/progressInvoices';
import {listRevenueEntries, sumRevenue} from '~domain/reports/revenue';

const RUN_OPTIONS = {seed: 9, numRuns: 500};
const business = {currency: 'USD', locale: 'en-US'};

function buildDocument(fields) {
  return {clientId: 'client', ...fields, ...calculateTotals(fields)};
}

const lineItemArbitrary = fc.record({
  id: fc.constant('line'),
  qty: fc.integer({min: 1, max: 20000}).map(thousandths => thousandths / 1000),
  unitPrice: fc.oneof(
    fc.integer({min: -20, max: 100}),
    fc.integer({min: -500000, max: 2000000}),
  ),
  taxable: fc.boolean(),
});

const quoteArbitrary = fc
  .record({
    lineItems: fc.array(lineItemArbitrary, {minLength: 1, maxLength: 6}),
    taxRatePct: fc.constantFrom(0, 5, 8.25, 9.975, 20, 30),
  })
  .map(fields => buildDocument({...fields, invoiceId: 'final'}))
  .filter(quote => findSendIssue(quote, business) === null);

const stepArbitrary = fc.record({
  portion: fc.oneof(
    fc.integer({min: 1, max: 100}).map(value => ({unit: 'percent', value})),
    fc.integer({min: 1, max: 2000000}).map(value => ({unit: 'amount', value})),
  ),
  status: fc.constantFrom('paid', 'paid', 'void'),
});

/** Issues an invoice for each accepted step, then the final invoice. */
function issueInvoices(quote, steps) {
  const invoices = [];
  const sendIssues = [];
  function issueInvoice(fields) {
    const invoice = buildDocument({...fields, taxRatePct: quote.taxRatePct});
    sendIssues.push(
      findSendIssue(invoice, business) ??
        findBillingConflict({invoice, quote, invoices, business}),
    );
    const amountPaid = invoice.status === 'paid' ? invoice.total : 0;
    invoices.push({...invoice, amountPaid, sentAt: invoices.length});
  }

  steps.forEach(({portion, status}, index) => {
    const request = {quote, invoices, portion, business};
    if (!findPortionIssue(request)) {
      const lineItems = buildPortionLines(request);
      issueInvoice({id: `progress${index}`, status, lineItems});
    }
  });
  issueInvoice({
    id: 'final',
    status: 'paid',
    lineItems: applyDeductions(
      quote.lineItems,
      listProgressInvoices(quote, invoices),
    ),
  });
  return {quote, invoices, sendIssues};
}

function assertProperty(check) {
  fc.assert(
    fc.property(quoteArbitrary, fc.array(stepArbitrary), (quote, steps) => {
      check(issueInvoices(quote, steps));
    }),
    RUN_OPTIONS,
  );
}

test('the subtotals of a quote’s invoices add up to its subtotal', () => {
  assertProperty(({quote, invoices}) => {
    expect(sumBy(listActiveInvoices(invoices), ({subtotal}) => subtotal)).toBe(
      quote.subtotal,
    );
  });
});

test('each invoice’s tax is round(taxable subtotal × taxRatePct / 100)', () => {
  assertProperty(({quote, invoices}) => {
    const rate = BigInt(Math.round(quote.taxRatePct * 1000));
    for (const {lineItems, tax} of invoices) {
      const taxable = BigInt(calculateTaxableSubtotal(lineItems));
      expect(tax).toBe(Number((taxable * rate + 50000n) / 100000n));
    }
  });
});

test('every generated invoice passes the send checks', () => {
  assertProperty(({sendIssues}) => {
    expect(sendIssues.filter(Boolean)).toEqual([]);
  });
});

test('revenue counts each payment once, and equals the quote’s total within the tax rounding', () => {
  assertProperty(({quote, invoices}) => {
    const payments = listActiveInvoices(invoices).map(({id, total}) => ({
      id,
      amount: total,
      paidAt: 0,
    }));
    const revenue = sumRevenue(listRevenueEntries(payments));

    expect(summarizeBilling(quote, invoices)).toEqual({
      invoicedAmount: revenue,
      paidAmount: revenue,
      remainingAmount: 0,
      roundingAmount: revenue - quote.total,
      excessAmount: 0,
    });
    expect(Math.abs(revenue - quote.total)).toBeLessThanOrEqual(
      payments.length / 2,
    );
  });
});
