import {
  buildInvoiceItem,
  getArchiveLabel,
  isPdfRequired,
} from '../../domain/archive/invoiceItem.js';
import {deleteFile, expireFile} from '../files/fileStorage.js';
import {getFileId, getMediaUrl} from '../files/mediaUrls.js';
import {createRecord, readRecord, updateRecord} from '../firestore/records.js';
import {getInvoiceWithPayments} from '../invoices/getInvoiceWithPayments.js';
import {getPdfFileId, storeInvoicePdf} from './storeInvoicePdf.js';

/** Returns `{invoice, payments, archiveItem}`. */
async function getArchiveState(context, transaction, invoiceId) {
  const itemRef = context.db.doc(`archiveItems/${invoiceId}`);
  return {
    ...(await getInvoiceWithPayments(context, transaction, invoiceId)),
    archiveItem: readRecord(await transaction.get(itemRef)),
  };
}

function saveArchiveItem({db, clock, business}, transaction, state, file) {
  const itemRef = db.doc(`archiveItems/${state.invoice.id}`);
  const fields = {
    ...buildInvoiceItem(state, business.timeZone),
    fileUrl: getMediaUrl(file.id),
    fileName: file.fileName,
    byteLength: file.byteLength,
  };
  if (state.archiveItem) {
    updateRecord(transaction, itemRef, fields);
  } else {
    createRecord(transaction, itemRef, {...fields, createdAt: clock.now()});
  }
}

/** Returns the id of a file that the archive no longer needs, if any. */
async function updateArchive(context, transaction, {invoiceId, file}) {
  const {db} = context;
  const state = await getArchiveState(context, transaction, invoiceId);
  const {invoice, archiveItem} = state;
  const archivedFileId = archiveItem && getFileId(archiveItem.fileUrl);
  let unusedFileId = file?.id === archivedFileId ? null : file?.id;

  if (isPdfRequired(state)) {
    if (file?.id !== getPdfFileId(invoice)) {
      // The payments changed during the render, so the invoice stays due.
      return unusedFileId;
    }
    saveArchiveItem(context, transaction, state, file);
    unusedFileId = archivedFileId;
  } else if (archiveItem) {
    updateRecord(transaction, db.doc(`archiveItems/${invoiceId}`), {
      label: getArchiveLabel(invoice),
    });
  }
  updateRecord(transaction, db.doc(`invoices/${invoiceId}`), {
    archiveDueAt: null,
  });
  return unusedFileId;
}

/**
 * Creates, replaces or labels the invoice's archive item, and clears
 * `archiveDueAt`. Idempotent. The PDF is rendered between two transactions, so
 * that it does not block a payment.
 */
export async function archiveInvoice(
  serverContext,
  {id: invoiceId, businessId},
) {
  const {db, clock} = serverContext;
  const business = readRecord(await db.doc(`businesses/${businessId}`).get());
  const context = {...serverContext, business};

  const state = await db.runTransaction(
    transaction => getArchiveState(context, transaction, invoiceId),
    {readOnly: true},
  );
  const file = isPdfRequired(state)
    ? await storeInvoicePdf(context, state.invoice)
    : null;
  const unusedFileId = await db.runTransaction(async transaction => {
    const fileId = await updateArchive(context, transaction, {invoiceId, file});
    if (fileId) {
      expireFile(db, transaction, fileId, clock.now());
    }
    return fileId;
  });
  if (unusedFileId) {
    await deleteFile(db, unusedFileId);
  }
}
