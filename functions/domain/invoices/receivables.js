import {sumBy} from '../collections.js';
import {getBalanceDue, getInvoiceStatus, isInvoiceUnpaid} from './status.js';

/** The outstanding figures include the overdue ones. */
export function summarizeReceivables(invoices, today) {
  const unpaidInvoices = invoices.filter(isInvoiceUnpaid);
  const overdueInvoices = unpaidInvoices.filter(
    invoice => getInvoiceStatus(invoice, today) === 'overdue',
  );
  return {
    outstandingAmount: sumBy(unpaidInvoices, getBalanceDue),
    outstandingCount: unpaidInvoices.length,
    overdueAmount: sumBy(overdueInvoices, getBalanceDue),
    overdueCount: overdueInvoices.length,
  };
}
