import {createInvoicesCsv} from '~domain/csv/createInvoicesCsv';

const DRAFT = {
  status: 'draft',
  clientId: 'client-1',
  dueDate: '2027-03-15',
  lineItems: [{qty: 1, unitPrice: 10000, taxable: true}],
  subtotal: 10000,
  tax: 500,
  total: 10500,
  amountPaid: 0,
  notes: '',
};
const ISSUED_INVOICE = {
  ...DRAFT,
  number: 'INV-1001',
  issueDate: '2027-03-01',
  snapshot: {client: {name: 'Ada Novak'}},
};

function createInvoiceRow(invoice) {
  return createInvoicesCsv({
    invoices: [invoice],
    clients: [{id: 'client-1', name: 'Ada Lin'}],
    business: {currency: 'USD', taxRatePct: 10},
    today: '2027-03-20',
  }).split('\r\n')[1];
}

test('writes an issued invoice with its snapshot and derived status', () => {
  expect(
    createInvoiceRow({...ISSUED_INVOICE, status: 'partial', amountPaid: 500}),
  ).toBe(
    'INV-1001,overdue,Ada Novak,2027-03-01,2027-03-15,100.00,5.00,105.00,5.00,100.00,USD,',
  );
});

test('writes a zero balance for a void invoice', () => {
  expect(createInvoiceRow({...ISSUED_INVOICE, status: 'void'})).toBe(
    'INV-1001,void,Ada Novak,2027-03-01,2027-03-15,100.00,5.00,105.00,0.00,0.00,USD,',
  );
});

test('writes a draft at the current tax rate', () => {
  expect(createInvoiceRow(DRAFT)).toBe(
    'Draft,draft,Ada Lin,,2027-03-15,100.00,10.00,110.00,0.00,0.00,USD,',
  );
});
