import {createDocumentSteps, DOCUMENT_ACTIONS} from './documents.js';
import {INVOICE_HISTORY} from './invoiceHistory.js';
import {JOBS} from './jobs.js';
import {payInvoiceOnline} from './onlinePayments.js';
import {createOwnerRecord, runOwnerOperation} from './operations.js';

function payInvoice(context, {id: invoiceId, job, method, amount}) {
  if (method === 'online') {
    return payInvoiceOnline(context, {invoiceId});
  }
  return createOwnerRecord(context, 'payments', {
    invoiceId,
    method,
    amount: amount ?? JOBS[job].total,
    paidAt: context.clock.now(),
    note: '',
  });
}

const INVOICE_ACTIONS = {
  ...DOCUMENT_ACTIONS,
  paid: payInvoice,
  voided: (context, {id}) =>
    runOwnerOperation(context, 'voidInvoice', {invoiceId: id}),
};

export const INVOICE_STEPS = INVOICE_HISTORY.flatMap(entry =>
  createDocumentSteps('invoice', entry, INVOICE_ACTIONS),
);
