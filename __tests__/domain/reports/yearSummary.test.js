import fc from 'fast-check';
import {sumBy} from '~domain/collections';
import {calculatePaymentFields} from '~domain/invoices/payments';
import {summarizeReceivables} from '~domain/invoices/receivables';
import {
  listReconciliationRows,
  summarizeYear,
} from '~domain/reports/yearSummary';

const RUN_OPTIONS = {seed: 7, numRuns: 50};

const dateArbitrary = fc.constantFrom(
  '2025-12-31',
  '2026-01-01',
  '2026-12-31',
  '2027-01-01',
);
const timeArbitrary = dateArbitrary.map(date => Date.parse(date));
const recordsArbitrary = fc.record({
  invoices: fc
    .array(
      fc.record({
        status: fc.constantFrom('draft', 'void', 'sent', 'paid'),
        issueDate: dateArbitrary,
        total: fc.nat(2000),
      }),
      {minLength: 3},
    )
    .map(invoices => invoices.map((invoice, id) => ({...invoice, id}))),
  payments: fc.array(
    fc.record({
      invoiceId: fc.nat(2),
      amount: fc.integer({min: 100, max: 1000}),
      paidAt: timeArbitrary,
      reversedAt: fc.constantFrom(null, null, 1),
      refunds: fc.array(
        fc.record({amount: fc.nat(50), refundedAt: timeArbitrary}),
        {maxLength: 2},
      ),
    }),
  ),
});

function summarizeRecords(year, records) {
  return summarizeYear({...records, year, timeZone: 'UTC'});
}

test('reconciles a prior balance, a refund, an overpayment and a deposit', () => {
  const paidAt = Date.parse('2026-06-01');
  const summary = summarizeRecords(2026, {
    invoices: [
      {id: 'prior', status: 'paid', issueDate: '2025-12-01', total: 1000},
      {id: 'unpaid', status: 'sent', issueDate: '2026-05-01', total: 4000},
      {id: 'next', status: 'partial', issueDate: '2027-01-05', total: 9000},
    ],
    payments: [
      {
        invoiceId: 'prior',
        amount: 1020,
        paidAt,
        refunds: [{amount: 5, refundedAt: paidAt}],
      },
      {invoiceId: 'next', amount: 300, paidAt},
    ],
  });

  expect(listReconciliationRows(summary).map(row => row.amount)).toEqual([
    1000, 4000, -1315, -5, 320,
  ]);
});

test('the reconciliation rows sum to outstandingAmount', () => {
  fc.assert(
    fc.property(recordsArbitrary, records => {
      const summary = summarizeRecords(2026, records);

      expect(sumBy(listReconciliationRows(summary), row => row.amount)).toBe(
        summary.outstandingAmount,
      );
    }),
    RUN_OPTIONS,
  );
});

test('outstandingAmount equals that of summarizeReceivables without later records', () => {
  fc.assert(
    fc.property(recordsArbitrary, records => {
      const invoices = records.invoices.map(invoice => ({
        ...invoice,
        ...calculatePaymentFields(
          invoice,
          records.payments.filter(({invoiceId}) => invoiceId === invoice.id),
        ),
      }));

      expect(summarizeRecords(2027, records).outstandingAmount).toBe(
        summarizeReceivables(invoices, '2027-12-31').outstandingAmount,
      );
    }),
    RUN_OPTIONS,
  );
});
