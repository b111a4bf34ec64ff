import {sumBy} from '~domain/collections';
import {getTestRecord, listTestRecords} from './server';

/** Returns what the numbering and payment invariants compare, in number order. */
export async function readLedger({context, business: {id}}) {
  const [business, invoices, payments] = await Promise.all([
    getTestRecord(context, 'businesses', id),
    listTestRecords(context, 'invoices', id),
    listTestRecords(context, 'payments', id),
  ]);
  const summarizeInvoice = invoice => ({
    number: invoice.number,
    status: invoice.status,
    amountPaid: invoice.amountPaid,
    paymentSum: sumBy(
      payments.filter(
        ({invoiceId, reversedAt}) => invoiceId === invoice.id && !reversedAt,
      ),
      payment => payment.amount,
    ),
  });
  return {
    nextNumber: business.nextNumber,
    invoices: invoices
      .map(summarizeInvoice)
      .sort((first, second) => first.number.localeCompare(second.number)),
  };
}

/** Includes a file that no record refers to. */
export async function listFileNames({context, business}) {
  const files = await listTestRecords(context, 'files', business.id);
  return files.map(file => file.fileName).sort();
}

/** Delivery is at least once, so messages with one Message-ID count as one. */
export function countDistinctEmails({context: {mailer}}) {
  return new Set(mailer.sentMessages.map(message => message.messageId)).size;
}
