import {calculateTotals} from '~domain/money/totals';
import {calculateRemainingAmount} from '~domain/quotes/billing';
import {
  buildPortionLines,
  findPortionIssue,
} from '~domain/quotes/progressInvoices';

const business = {currency: 'USD', locale: 'en-US'};
const HALF = {unit: 'percent', value: 50};

function buildQuote(taxable, nonTaxable, taxRatePct = 8.25) {
  const lineItems = [
    {qty: 1, unitPrice: taxable, taxable: true},
    {qty: 1, unitPrice: nonTaxable, taxable: false},
  ];
  const quote = {number: 'Q-1001', lineItems, taxRatePct};
  return {...quote, ...calculateTotals(quote)};
}

function buildInvoice(quote, portion, invoices = []) {
  const lineItems = buildPortionLines({quote, invoices, portion, business});
  return {lineItems, ...calculateTotals({...quote, lineItems})};
}

test('splits a percentage by taxable and non-taxable share', () => {
  const {lineItems} = buildInvoice(buildQuote(128000, 38000), {
    unit: 'percent',
    value: 30,
  });

  expect(lineItems).toMatchObject([
    {
      description: 'Deposit, 30% of quote Q-1001 (taxable)',
      unitPrice: 38400,
      taxable: true,
    },
    {
      description: 'Deposit, 30% of quote Q-1001 (non-taxable)',
      unitPrice: 11400,
      taxable: false,
    },
  ]);
});

test('includes the tax in a fixed amount', () => {
  expect(
    buildInvoice(buildQuote(128000, 38000), {unit: 'amount', value: 50000}),
  ).toMatchObject({subtotal: 47010, tax: 2990, total: 50000});
});

test('builds one line at a tax rate of 0', () => {
  expect(buildInvoice(buildQuote(6000, 4000, 0), HALF).lineItems).toMatchObject(
    [{description: 'Deposit, 50% of quote Q-1001', unitPrice: 5000}],
  );
});

test('keeps the share of an after-tax discount', () => {
  expect(buildInvoice(buildQuote(20000, -2000, 10), HALF)).toMatchObject({
    subtotal: 9000,
    tax: 1000,
  });
});

test('leaves no remainder after two halves of an odd total', () => {
  const quote = buildQuote(0, 10001);
  const deposit = buildInvoice(quote, HALF);

  const progressInvoice = buildInvoice(quote, HALF, [deposit]);

  expect(calculateRemainingAmount(quote, [deposit, progressInvoice])).toBe(0);
  expect([deposit.total, progressInvoice.total]).toEqual([5001, 5000]);
});

test.each([
  [
    'an amount above the remainder',
    {portion: {unit: 'amount', value: 101}},
    'Only $1.00 of this quote is left to invoice',
  ],
  [
    'a percentage that rounds to 0',
    {portion: {unit: 'percent', value: 0.1}},
    'Invoice at least $0.01',
  ],
  [
    'a fully invoiced quote',
    {invoices: [buildQuote(0, 100)]},
    'This quote is fully invoiced',
  ],
  [
    'a quote without room for the deductions',
    {
      quote: {
        ...buildQuote(0, 499),
        lineItems: Array(499).fill({qty: 1, unitPrice: 1}),
      },
    },
    'more than 500 lines',
  ],
])('rejects %s', (title, overrides, expectedMessage) => {
  const request = {quote: buildQuote(0, 100), invoices: [], portion: HALF};

  expect(
    findPortionIssue({...request, ...overrides, business}).message,
  ).toContain(expectedMessage);
});
