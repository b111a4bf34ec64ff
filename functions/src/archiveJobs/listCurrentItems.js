import {archiveInvoice} from '../archive/archiveInvoice.js';
import {queryByBusiness} from '../firestore/records.js';
import {listBusinessRecords} from './listBusinessRecords.js';

const ITEM_FIELDS = ['kind', 'year', 'month', 'label', 'fileUrl', 'fileName'];

function listItems(context) {
  return listBusinessRecords(context, 'archiveItems', ITEM_FIELDS);
}

async function listIds(query) {
  return (await query.select().get()).docs.map(snapshot => snapshot.id);
}

async function archiveInvoices(context, invoiceIds) {
  for (const id of invoiceIds) {
    await archiveInvoice(context, {id, businessId: context.business.id});
  }
}

/** Archives the invoices whose item is missing or stale, then lists every item. */
export async function listCurrentItems(context) {
  const invoices = queryByBusiness(context.db, 'invoices', context.business.id);
  const paidInvoices = invoices.where('status', '==', 'paid');
  await archiveInvoices(
    context,
    await listIds(invoices.where('archiveDueAt', '>', 0)),
  );

  // A count costs one read per 1,000 invoices, and normally shows that none is missing.
  const [items, paidCount] = await Promise.all([
    listItems(context),
    paidInvoices.count().get(),
  ]);
  const archivedIds = new Set(
    items
      .filter(item => item.kind === 'invoice_pdf' && !item.label)
      .map(item => item.id),
  );
  if (paidCount.data().count <= archivedIds.size) {
    return items;
  }
  const paidIds = await listIds(paidInvoices);
  await archiveInvoices(
    context,
    paidIds.filter(id => !archivedIds.has(id)),
  );
  return listItems(context);
}
