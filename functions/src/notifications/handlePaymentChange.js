import {formatMoney} from '../../domain/money/format.js';
import {readRecord} from '../firestore/records.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {saveNotification} from './saveNotification.js';

/** Returns null for an ordinary manual payment, which an owner has recorded. */
function describePayment(payment, invoice) {
  const {business, client} = invoice.snapshot;
  const isOnline = payment.method === 'online';
  const summary = `${client.name} paid ${formatMoney(payment.amount, business)}${isOnline ? ' online' : ''} for ${invoice.number}`;
  const advice = `Refund it${isOnline ? ' in Stripe' : ''} if it isn’t owed.`;
  const overpaidAmount = invoice.amountPaid - invoice.total;

  // A manual payment can be replayed after another phone has voided the invoice.
  // Its `recordedBy` member has not seen the void, and is notified too.
  if (invoice.status === 'void' && invoice.voidedAt <= payment.createdAt) {
    return {
      kind: 'unexpected_payment',
      title: 'Payment on a void invoice',
      body: `${summary}. ${advice}`,
    };
  }
  if (!isOnline) {
    return null;
  }
  return overpaidAmount > 0
    ? {
        kind: 'unexpected_payment',
        title: `Invoice overpaid by ${formatMoney(overpaidAmount, business)}`,
        body: `${summary}. Refund the extra in Stripe.`,
      }
    : {kind: 'payment_received', title: 'Payment received', body: summary};
}

export async function handlePaymentChange(
  context,
  {before, after: payment, changedAt},
) {
  if (before) {
    return;
  }
  const invoice = readRecord(
    await context.db.doc(`invoices/${payment.invoiceId}`).get(),
  );
  // A draft with a deposit has no `snapshot`, and is neither void nor payable online.
  const content = invoice?.snapshot && describePayment(payment, invoice);
  if (!content) {
    return;
  }
  const {owners} = await loadBusinessWithMembers(context, payment.businessId);

  await saveNotification(context, {
    ...content,
    recipients: owners,
    key: `payments/${payment.id}`,
    changedAt,
    target: {table: 'invoices', id: invoice.id},
  });
}
