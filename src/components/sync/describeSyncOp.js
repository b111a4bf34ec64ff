import {describeWorkOrderEdit} from '~components/workOrders/describeWorkOrderEdit';
import {formatDate} from '~domain/dates/format';
import {formatMoney, formatQuantity} from '~domain/money/format';
import {isCreateOp} from '~domain/sync/syncOps';
import {joinDetails} from '~domain/text';

const RECORD_LABELS = {
  businesses: 'Business settings',
  catalogItems: 'Price book item',
  clients: 'Client',
  invoices: 'Invoice',
  messages: 'Message',
  payments: 'Payment',
  photos: 'Photo',
  quotes: 'Quote',
  workOrders: 'Work order',
};

const TEXT_FIELDS = [
  'name',
  'title',
  'description',
  'body',
  'caption',
  'email',
  'phone',
  'address',
  'notes',
  'note',
  'paymentInstructions',
  'termsText',
];

function describeLineItem({description, qty, unitPrice}, business) {
  return joinDetails(
    description,
    `${formatQuantity(qty, business)} × ${formatMoney(unitPrice, business)}`,
  );
}

function describeAction(syncOp) {
  if (syncOp.op === 'delete') {
    return 'deleted';
  }
  return isCreateOp(syncOp) ? 'added' : 'changed';
}

/** Returns a title, and the lines of what the user typed. `record` may be null. */
export function describeSyncOp(syncOp, record, business) {
  const content = syncOp.payload.pendingRevision ?? syncOp.payload;
  const {lineItems = [], amount, unitPrice, dueDate, validUntil} = content;

  return {
    title: joinDetails(
      `${RECORD_LABELS[syncOp.table]} ${describeAction(syncOp)}`,
      record?.number ?? record?.name ?? record?.title ?? record?.description,
    ),
    lines: [
      ...lineItems.map(lineItem => describeLineItem(lineItem, business)),
      amount && formatMoney(amount, business),
      unitPrice && formatMoney(unitPrice, business),
      dueDate && `Due ${formatDate(dueDate, business)}`,
      validUntil && `Valid until ${formatDate(validUntil, business)}`,
      ...TEXT_FIELDS.map(field => content[field]),
      ...describeWorkOrderEdit(content, record, business),
    ].filter(Boolean),
  };
}
