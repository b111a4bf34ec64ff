import fc from 'fast-check';
import {
  calculateClientFee,
  calculateLineTotal,
  calculateTotals,
} from '~domain/money/totals';

const createLineItem = (qty, unitPrice, taxable = true) => ({
  qty,
  unitPrice,
  taxable,
});

/** BigInt division that rounds half away from zero. */
function divideAndRound(dividend, divisor) {
  const halfDivisor = (dividend < 0n ? -divisor : divisor) / 2n;
  return (dividend + halfDivisor) / divisor;
}

describe('calculateLineTotal', () => {
  test.each([
    [1.15, 5250, 6038],
    [1.005, 100, 101],
    [0.5, 1, 1],
    [0.5, -1, -1],
    [0.499, -1, 0],
  ])('rounds %d × %d half away from zero to %d', (qty, unitPrice, expected) => {
    expect(calculateLineTotal({qty, unitPrice})).toBe(expected);
  });
});

describe('calculateTotals', () => {
  test.each([
    {
      title: 'rounds tax once on the sum of taxable lines',
      lineItems: Array(50).fill(createLineItem(1, 24167)),
      taxRatePct: 20,
      expected: {subtotal: 1208350, tax: 241670, total: 1450020},
    },
    {
      title: 'rounds each line before summing',
      lineItems: Array(3).fill(createLineItem(0.333, 8500)),
      taxRatePct: 0,
      expected: {subtotal: 8493, tax: 0, total: 8493},
    },
    {
      title: 'multiplies a three-decimal rate in decimal',
      lineItems: [createLineItem(1, 14000)],
      taxRatePct: 9.975,
      expected: {subtotal: 14000, tax: 1397, total: 15397},
    },
    {
      title: 'subtracts a discount before tax',
      lineItems: [createLineItem(1, 20000), createLineItem(1, -2000)],
      taxRatePct: 18,
      expected: {subtotal: 18000, tax: 3240, total: 21240},
    },
    {
      title: 'rounds half a minor unit of tax up',
      lineItems: [createLineItem(3, 3335)],
      taxRatePct: 10,
      expected: {subtotal: 10005, tax: 1001, total: 11006},
    },
    {
      title: 'excludes non-taxable lines from tax',
      lineItems: [createLineItem(1, 1000), createLineItem(1, 5000, false)],
      taxRatePct: 10,
      expected: {subtotal: 6000, tax: 100, total: 6100},
    },
    {
      title: 'returns zeros for empty lineItems',
      lineItems: [],
      taxRatePct: 20,
      expected: {subtotal: 0, tax: 0, total: 0},
    },
  ])('$title', ({lineItems, taxRatePct, expected}) => {
    expect(calculateTotals({lineItems, taxRatePct})).toEqual(expected);
  });

  test('equals BigInt arithmetic for generated documents', () => {
    const rowArbitrary = fc.record({
      qtyThousandths: fc.bigInt({min: 1n, max: 10n ** 7n}),
      unitPrice: fc.bigInt({min: -(10n ** 8n), max: 10n ** 8n}),
      taxable: fc.boolean(),
    });
    const sumRows = rows =>
      rows.reduce(
        (sum, row) =>
          sum + divideAndRound(row.qtyThousandths * row.unitPrice, 1000n),
        0n,
      );

    fc.assert(
      fc.property(
        fc.array(rowArbitrary),
        fc.bigInt({min: 0n, max: 30000n}),
        (rows, rateThousandths) => {
          const subtotal = sumRows(rows);
          const tax = divideAndRound(
            sumRows(rows.filter(row => row.taxable)) * rateThousandths,
            100000n,
          );

          const totals = calculateTotals({
            lineItems: rows.map(row =>
              createLineItem(
                Number(row.qtyThousandths) / 1000,
                Number(row.unitPrice),
                row.taxable,
              ),
            ),
            taxRatePct: Number(rateThousandths) / 1000,
          });

          expect(totals).toEqual({
            subtotal: Number(subtotal),
            tax: Number(tax),
            total: Number(subtotal + tax),
          });
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

test.each([
  [11006, 55],
  [15000, 75],
  [100, 1],
  [99, 0],
])('calculateClientFee(%d) returns %d', (balanceDue, expected) => {
  expect(calculateClientFee(balanceDue)).toBe(expected);
});
