export const UNPAID_STATUSES = ['sent', 'viewed', 'partial', 'overdue'];

/** Never negative: an overpayment does not reduce what other invoices owe. */
export function getBalanceDue(invoice) {
  return Math.max(0, invoice.total - invoice.amountPaid);
}

/** True for an issued invoice that is not void and has a balance. */
export function isInvoiceUnpaid(invoice) {
  return UNPAID_STATUSES.includes(invoice.status) && getBalanceDue(invoice) > 0;
}

/** Returns the status that follows from `amountPaid`, without `overdue`. */
export function getStoredInvoiceStatus(invoice) {
  if (invoice.status === 'draft' || invoice.status === 'void') {
    return invoice.status;
  }
  if (invoice.amountPaid >= invoice.total) {
    return 'paid';
  }
  if (invoice.amountPaid > 0) {
    return 'partial';
  }
  return invoice.viewedAt || invoice.status === 'viewed' ? 'viewed' : 'sent';
}

/** `today` is a date in the business's time zone. */
export function getInvoiceStatus(invoice, today) {
  const status = getStoredInvoiceStatus(invoice);
  const isOverdue = UNPAID_STATUSES.includes(status) && today > invoice.dueDate;
  return isOverdue ? 'overdue' : status;
}
