import {processDueRecords} from '../scheduled/processDueRecords.js';
import {archiveInvoice} from './archiveInvoice.js';

/** Retries the invoices whose trigger failed. */
export function archiveDueInvoices(context) {
  return processDueRecords(
    context,
    {table: 'invoices', dueField: 'archiveDueAt'},
    archiveInvoice,
  );
}
