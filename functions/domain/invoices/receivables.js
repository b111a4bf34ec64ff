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

/** Returns a Map of client id → balance, for the clients with an unpaid invoice. */
export function sumBalancesByClient(invoices) {
  const balances = new Map();
  for (const invoice of invoices.filter(isInvoiceUnpaid)) {
    const balance = balances.get(invoice.clientId) ?? 0;
    balances.set(invoice.clientId, balance + getBalanceDue(invoice));
  }
  return balances;
}
