import {readRecord} from '../firestore/records.js';
import {archiveInvoice} from './archiveInvoice.js';

/** Clearing `archiveDueAt` fires this trigger once more, without effect. */
export async function handleInvoiceUpdate(context, event) {
  const invoice = readRecord(event.data.after);
  if (invoice?.archiveDueAt) {
    await archiveInvoice(context, invoice);
  }
}
