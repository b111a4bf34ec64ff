import {randomUUID} from 'node:crypto';
import {
  addDaysToDate,
  getLocalDate,
} from '../../functions/domain/dates/calendar.js';
import {markDocumentViewed} from '../../functions/src/pages/markDocumentViewed.js';
import {BUSINESS} from './business.js';
import {CLIENTS} from './clients.js';
import {INVOICE_HISTORY} from './invoiceHistory.js';
import {JOBS} from './jobs.js';
import {payInvoiceOnline} from './onlinePayments.js';
import {createOwnerRecord, runOwnerOperation} from './operations.js';

function createDraft(context, {invoiceId, client, job}) {
  const today = getLocalDate(context.clock.now(), BUSINESS.timeZone);
  return createOwnerRecord(context, 'invoices', {
    ...JOBS[job],
    id: invoiceId,
    clientId: CLIENTS[client].id,
    dueDate: addDaysToDate(today, BUSINESS.termsDays),
    reminderDays: BUSINESS.reminderDays,
  });
}

async function sendInvoice(context, {invoiceId, client}) {
  const snapshot = await context.db.doc(`invoices/${invoiceId}`).get();
  await runOwnerOperation(context, 'sendInvoice', {
    invoiceId,
    requestId: randomUUID(),
    delivery: CLIENTS[client].email ? 'email' : 'link',
    expectedContent: snapshot.data(),
  });
}

function markInvoiceViewed(context, {invoiceId}) {
  return markDocumentViewed(context, {kind: 'invoice', documentId: invoiceId});
}

function recordPayment(context, {invoiceId, job, method, amount}) {
  return createOwnerRecord(context, 'payments', {
    invoiceId,
    method,
    amount: amount ?? JOBS[job].total,
    paidAt: context.clock.now(),
    note: '',
  });
}

function voidInvoice(context, {invoiceId}) {
  return runOwnerOperation(context, 'voidInvoice', {invoiceId});
}

function createInvoiceSteps(entry) {
  const invoice = {...entry, invoiceId: randomUUID()};
  return [
    [entry.drafted ?? entry.sent, createDraft],
    [entry.sent, sendInvoice],
    [entry.viewed, markInvoiceViewed],
    [entry.paid, entry.method === 'online' ? payInvoiceOnline : recordPayment],
    [entry.voided, voidInvoice],
  ]
    .filter(([daysAgo]) => daysAgo !== undefined)
    .map(([daysAgo, runAction]) => ({
      daysAgo,
      run: context => runAction(context, invoice),
    }));
}

export const INVOICE_STEPS = INVOICE_HISTORY.flatMap(createInvoiceSteps);
