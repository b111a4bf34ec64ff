import {applyPaymentToInvoice} from '~domain/invoices/payments';
import {isQuoteApproved} from '~domain/quotes/status';
import {getOpChanges, isCreateOp} from '~domain/sync/syncOps';
import {buildWorkOrder, mergeWorkOrderEdit} from '~domain/workOrders/merge';

/** A status change has its own op, so that it never shares an edit's rejection. */
function isContentOp(syncOp) {
  return (
    syncOp.op === 'upsert' &&
    (isCreateOp(syncOp) || syncOp.payload.status === undefined)
  );
}

const TABLE_DEFAULTS = {
  /** The roles whose phones keep the table. */
  pulledBy: ['owner'],
  /** The field that holds the uid of the record's owner. */
  ownerField: 'ownerId',
  /** Whether the owner of `record` writes `syncOp` without the server. */
  isOwnerWritable: () => false,
  /** Whether `syncOp` may merge with a neighbouring op for the same record. */
  isMergeable: isContentOp,
  /** Returns `record` as screens show it while `syncOp` is queued. */
  applyOp: (record, syncOp) => ({...record, ...getOpChanges(syncOp)}),
  /** Returns `{table, recordId, apply}` for another record that `syncOp` changes. */
  getRelatedChange: () => null,
};

function defineTable(overrides) {
  return {...TABLE_DEFAULTS, ...overrides};
}

function getPaidInvoiceChange({recordId, payload}) {
  return {
    table: 'invoices',
    recordId: payload.invoiceId,
    apply: invoice =>
      invoice.paymentIds?.includes(recordId)
        ? invoice
        : {
            ...invoice,
            ...applyPaymentToInvoice(invoice, {...payload, id: recordId}),
          },
  };
}

export const TABLES = {
  archiveItems: defineTable(),
  archiveJobs: defineTable(),
  businesses: defineTable({
    pulledBy: ['owner', 'crew'],
    isOwnerWritable: () => true,
  }),
  catalogItems: defineTable({isOwnerWritable: () => true}),
  clients: defineTable({isOwnerWritable: () => true}),
  invites: defineTable(),
  invoices: defineTable({
    isOwnerWritable: invoice => invoice.status === 'draft',
  }),
  members: defineTable({pulledBy: ['owner', 'crew']}),
  messages: defineTable({
    // `startChat` pulls only the newest messages.
    pulledBy: [],
    ownerField: 'senderId',
    // A repeated direct write would change `syncedAt`, which orders a channel.
    isOwnerWritable: (_message, syncOp) => isCreateOp(syncOp) && !syncOp.isSent,
  }),
  payments: defineTable({
    ownerField: 'recordedBy',
    getRelatedChange: getPaidInvoiceChange,
  }),
  // The server deletes a photo together with its file.
  photos: defineTable({isOwnerWritable: photo => !photo.deletedAt}),
  quotes: defineTable({isOwnerWritable: quote => !isQuoteApproved(quote)}),
  workOrders: defineTable({
    pulledBy: ['owner', 'crew'],
    // Each edit keeps its own time for the merge by field.
    isMergeable: () => false,
    applyOp: (record, {payload}) =>
      record.status
        ? mergeWorkOrderEdit(record, payload)
        : {...record, ...buildWorkOrder(payload)},
  }),
};

export function listPulledTables(role) {
  return Object.keys(TABLES).filter(table =>
    TABLES[table].pulledBy.includes(role),
  );
}

/** An op that was sent may have been applied, so its payload is final. */
export function canMergeOps(lastOp, nextOp) {
  return (
    !lastOp.isSent &&
    lastOp.table === nextOp.table &&
    lastOp.recordId === nextOp.recordId &&
    [lastOp, nextOp].every(TABLES[lastOp.table].isMergeable)
  );
}
