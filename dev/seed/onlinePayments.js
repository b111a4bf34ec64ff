import {calculateOnlineCharge} from '../../functions/domain/onlinePayments/charge.js';
import {getInvoiceAndBusiness} from '../../functions/src/onlinePayments/checkoutRecords.js';
import {startCheckout} from '../../functions/src/onlinePayments/startCheckout.js';
import {runStripeAction} from '../fakes/stripe/client.js';
import {runOwnerOperation} from './operations.js';

async function connectStripe(context) {
  await runOwnerOperation(context, 'connectProcessor');
  const {docs} = await context.db.collection('processorAccounts').get();
  await runStripeAction(context, 'setAccountStatus', {
    accountId: docs[0].id,
    status: 'active',
  });
  await runOwnerOperation(context, 'refreshProcessorStatus');
  await runOwnerOperation(context, 'setClientFee', {clientFeeEnabled: true});
}

/** The day's poll records the payment: a webhook would run on the real clock. */
export async function payInvoiceOnline(context, {invoiceId}) {
  const {db, clock} = context;
  const invoiceRef = db.doc(`invoices/${invoiceId}`);
  const {businessId} = (await invoiceRef.get()).data();
  const {invoice, business} = await getInvoiceAndBusiness(db, {
    invoiceId,
    businessId,
  });
  await startCheckout(
    context,
    invoice,
    calculateOnlineCharge(invoice, business).total,
  );

  const sessionId = (await invoiceRef.get()).get('checkout.id');
  await runStripeAction(context, 'setWebhookMode', {mode: 'drop'});
  await runStripeAction(context, 'payCheckout', {
    sessionId,
    paidAt: clock.now(),
  });
  await runStripeAction(context, 'setWebhookMode', {mode: 'deliver'});
}

export const ONLINE_PAYMENT_STEPS = [{daysAgo: 58, run: connectStripe}];
