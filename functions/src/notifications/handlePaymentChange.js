import {formatMoney} from '../../domain/money/format.js';
import {readRecord} from '../firestore/records.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {saveNotification} from './saveNotification.js';

function describePayment(payment, {number, status, snapshot}) {
  const summary = `${snapshot.client.name} paid ${formatMoney(payment.amount, snapshot.business)} online for ${number}`;
  // An invoice with an online payment cannot be voided, so it was void already.
  return status === 'void'
    ? {
        kind: 'void_invoice_paid',
        title: 'Payment on a void invoice',
        body: `${summary}. Refund it in Stripe if it isn’t owed.`,
      }
    : {
        kind: 'payment_received',
        title: 'Payment received',
        body: summary,
      };
}

export async function handlePaymentChange(
  context,
  {before, after: payment, changedAt},
) {
  if (before || payment.method !== 'online') {
    return;
  }
  const {owners} = await loadBusinessWithMembers(context, payment.businessId);
  const invoice = readRecord(
    await context.db.doc(`invoices/${payment.invoiceId}`).get(),
  );

  await saveNotification(context, {
    ...describePayment(payment, invoice),
    recipients: owners,
    key: `payments/${payment.id}`,
    changedAt,
    target: {table: 'invoices', id: invoice.id},
  });
}
