import {renderReceiptEmail} from '../emails/renderReceiptEmail.js';
import {enqueueMail} from '../mail/enqueueMail.js';
import {recordPayment} from '../payments/recordPayment.js';

/**
 * Records `payment`, and queues its receipt for the `email` given at checkout.
 * Call it before the first write of `transaction`.
 */
export async function recordOnlinePayment(
  context,
  transaction,
  {invoice, payments, payment: {email, ...fields}},
) {
  const {config, business} = context;
  const payment = {...fields, method: 'online', processorRef: fields.id};
  if (email) {
    const {serverUrl} = config;
    await enqueueMail(context, transaction, {
      id: `${payment.id}_receipt`,
      kind: 'receipt',
      business,
      table: 'invoices',
      record: invoice,
      message: {
        ...renderReceiptEmail({invoice, payment, business, serverUrl}),
        to: email,
      },
    });
  }
  recordPayment(context, transaction, {invoice, payments, payment});
}
