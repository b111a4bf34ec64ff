import {getStoredInvoiceStatus} from './status.js';

export function isPaymentActive(payment) {
  return !payment.reversedAt;
}

/** `paidAt` is the time of the first amount that completes the total. */
function addPaidAmount(invoice, {amount, paidAt}) {
  const amountPaid = invoice.amountPaid + amount;
  const status = getStoredInvoiceStatus({...invoice, amountPaid});
  return {
    amountPaid,
    status,
    paidAt: status === 'paid' ? (invoice.paidAt ?? paidAt) : null,
  };
}

/**
 * Returns the fields that a new `payment` changes: `amountPaid`, `paymentIds`,
 * `status` and `paidAt`, or none if `invoice` includes the payment already.
 */
export function applyPaymentToInvoice(invoice, payment) {
  const {paymentIds = []} = invoice;
  if (paymentIds.includes(payment.id)) {
    return {};
  }
  return {
    ...addPaidAmount(invoice, payment),
    paymentIds: [...paymentIds, payment.id],
  };
}

/**
 * Returns `{amountPaid, status, paidAt}` from all of the invoice's `payments`
 * in date order. A zero-total invoice is paid at `sentAt`.
 */
export function calculatePaymentFields(invoice, payments) {
  const initialFields = addPaidAmount(
    {...invoice, amountPaid: 0, paidAt: null},
    {amount: 0, paidAt: invoice.sentAt},
  );
  return payments
    .filter(isPaymentActive)
    .sort((first, second) => first.paidAt - second.paidAt)
    .reduce(
      (fields, payment) => addPaidAmount({...invoice, ...fields}, payment),
      initialFields,
    );
}
