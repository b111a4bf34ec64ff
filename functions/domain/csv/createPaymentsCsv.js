import {indexById} from '../collections.js';
import {getLocalDate} from '../dates/calendar.js';
import {PAYMENT_METHOD_LABELS} from '../schemas/payment.js';
import {createCsv, formatCsvAmount} from './createCsv.js';

/**
 * `entries` come from `listRevenueEntries`, so Amount adds up to the revenue, and
 * Client fee to the fees that were not refunded.
 */
export function createPaymentsCsv({entries, invoices, clients, business}) {
  const invoicesById = indexById(invoices);
  const clientsById = indexById(clients);
  const rows = entries.map(entry => ({
    ...entry,
    invoice: invoicesById.get(entry.payment.invoiceId),
  }));

  return createCsv(
    {
      Date: ({occurredAt}) => getLocalDate(occurredAt, business.timeZone),
      Type: ({kind}) => (kind === 'refund' ? 'Refund' : 'Payment'),
      Invoice: ({invoice}) => invoice?.number ?? 'Draft',
      Client: ({invoice}) =>
        (invoice?.snapshot?.client ?? clientsById.get(invoice?.clientId))?.name,
      Method: ({payment}) => PAYMENT_METHOD_LABELS[payment.method],
      Amount: ({amount}) => formatCsvAmount(amount, business),
      'Client fee': ({feeAmount}) =>
        feeAmount ? formatCsvAmount(feeAmount, business) : '',
      Currency: () => business.currency,
      Reference: ({payment}) => payment.processorRef,
      Note: ({payment}) => payment.note,
    },
    rows,
  );
}
