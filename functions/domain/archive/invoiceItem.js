import {isPaymentActive} from '../invoices/payments.js';
import {getArchivePeriod} from './period.js';

function listActivePaymentIds(payments) {
  return payments.filter(isPaymentActive).map(payment => payment.id);
}

/** A PDF is replaced only after the reversal of a payment that it prints. */
export function isPdfRequired({invoice, payments, archiveItem}) {
  const activePaymentIds = listActivePaymentIds(payments);
  return (
    invoice.status === 'paid' &&
    !archiveItem?.paymentIds.every(id => activePaymentIds.includes(id))
  );
}

export function getArchiveLabel({status}) {
  if (status === 'paid') {
    return null;
  }
  return status === 'void' ? 'void' : 'reopened';
}

/** Returns the fields of a paid invoice's archive item, except its file's. */
export function buildInvoiceItem({invoice, payments}, timeZone) {
  return {
    ...getArchivePeriod(invoice, timeZone),
    businessId: invoice.businessId,
    kind: 'invoice_pdf',
    invoiceId: invoice.id,
    number: invoice.number,
    clientName: invoice.snapshot.client.name,
    total: invoice.total,
    paymentIds: listActivePaymentIds(payments),
    label: null,
  };
}
