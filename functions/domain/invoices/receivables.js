import {sumBy, sumByKey} from '../collections.js';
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

/** Returns a Map of client id → balance, for the clients with an unpaid invoice. */
export function sumBalancesByClient(invoices) {
  return sumByKey(
    invoices.filter(isInvoiceUnpaid),
    invoice => invoice.clientId,
    getBalanceDue,
  );
}
