import {indexById} from '../collections.js';
import {calculateDocumentTotals} from '../documents/pricing.js';
import {
  getBalanceDue,
  getInvoiceStatus,
  isInvoiceUnpaid,
} from '../invoices/status.js';
import {createCsv, formatCsvAmount} from './createCsv.js';

/** Oldest first. Balance due adds up to the outstanding amount. */
export function createInvoicesCsv({invoices, clients, business, today}) {
  const clientsById = indexById(clients);
  const getClient = invoice =>
    invoice.snapshot?.client ?? clientsById.get(invoice.clientId);
  const formatAmount = amount => formatCsvAmount(amount, business);
  const rows = invoices
    .map(invoice =>
      invoice.status === 'draft'
        ? {...invoice, ...calculateDocumentTotals(invoice, business)}
        : invoice,
    )
    .sort(
      (first, second) =>
        (first.sentAt ?? first.createdAt) - (second.sentAt ?? second.createdAt),
    );

  return createCsv(
    {
      Invoice: invoice => invoice.number ?? 'Draft',
      Status: invoice => getInvoiceStatus(invoice, today),
      Client: invoice => getClient(invoice)?.name,
      'Issue date': invoice => invoice.issueDate,
      'Due date': invoice => invoice.dueDate,
      Subtotal: invoice => formatAmount(invoice.subtotal),
      Tax: invoice => formatAmount(invoice.tax),
      Total: invoice => formatAmount(invoice.total),
      Paid: invoice => formatAmount(invoice.amountPaid),
      'Balance due': invoice =>
        formatAmount(isInvoiceUnpaid(invoice) ? getBalanceDue(invoice) : 0),
      Currency: () => business.currency,
      Notes: invoice => invoice.notes,
    },
    rows,
  );
}
