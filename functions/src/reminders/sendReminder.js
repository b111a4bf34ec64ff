import {requireRecord} from '../firestore/records.js';
import {getParties} from '../issuing/getParties.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {reconcilePendingCheckouts} from '../onlinePayments/reconcilePendingCheckouts.js';
import {enqueueReminder} from './enqueueReminder.js';

/** "Remind now". It shares the limit of one a day with the scheduled reminders. */
export async function sendReminder(context, {invoiceId}) {
  const {db, business} = context;
  await reconcilePendingCheckouts(context, invoiceId);
  await runSendTransaction(db, async transaction => {
    const invoice = requireRecord(
      await transaction.get(db.doc(`invoices/${invoiceId}`)),
      business.id,
    );
    const parties = await getParties(context, transaction, invoice);
    await enqueueReminder(context, transaction, {invoice, ...parties});
  });
}
