import {getLocalDate} from '~domain/dates/calendar';
import {getBalanceDue, getInvoiceStatus} from '~domain/invoices/status';

const INVOICE = {
  status: 'sent',
  total: 20000,
  amountPaid: 0,
  dueDate: '2027-03-31',
};

test.each([
  [{total: 0}, 'paid'],
  [{total: 0, status: 'draft'}, 'draft'],
  [{amountPaid: 5000, status: 'partial'}, 'overdue'],
  [{amountPaid: 20000}, 'paid'],
  [{status: 'void'}, 'void'],
])('past dueDate, %j has status %s', (fields, expectedStatus) => {
  expect(getInvoiceStatus({...INVOICE, ...fields}, '2027-04-01')).toBe(
    expectedStatus,
  );
});

test.each([
  ['2027-04-01T04:59:59.999Z', 'sent'],
  ['2027-04-01T05:00Z', 'overdue'],
])('at %s the status in America/Chicago is %s', (time, expectedStatus) => {
  const today = getLocalDate(Date.parse(time), 'America/Chicago');

  expect(getInvoiceStatus(INVOICE, today)).toBe(expectedStatus);
});

test.each([
  [5000, 15000],
  [25000, 0],
])('amountPaid %i leaves a balance of %i', (amountPaid, expectedBalance) => {
  expect(getBalanceDue({...INVOICE, amountPaid})).toBe(expectedBalance);
});
