import {createSafeFileName} from '../../domain/archive/fileName.js';
import {getPackId} from '../../domain/archive/yearClose.js';
import {createPaymentsCsv} from '../../domain/csv/createPaymentsCsv.js';
import {getLocalDate} from '../../domain/dates/calendar.js';
import {summarizeYear} from '../../domain/reports/yearSummary.js';
import {createRecord} from '../firestore/records.js';
import {listBusinessRecords} from './listBusinessRecords.js';

/** Excludes `lineItems`, which can be 200 KB per invoice. */
const INVOICE_FIELDS = [
  'clientId',
  'dueDate',
  'issueDate',
  'number',
  'sentAt',
  'snapshot.client.name',
  'status',
  'tax',
  'total',
];

const PAYMENT_FIELDS = [
  'amount',
  'feeAmount',
  'invoiceId',
  'method',
  'note',
  'paidAt',
  'processorRef',
  'refunds',
  'reversedAt',
];

async function createReportEntries(context, year) {
  const {clock, business} = context;
  const {timeZone} = business;
  const [invoices, payments, clients] = await Promise.all([
    listBusinessRecords(context, 'invoices', INVOICE_FIELDS),
    listBusinessRecords(context, 'payments', PAYMENT_FIELDS),
    listBusinessRecords(context, 'clients', ['name']),
  ]);
  const summary = summarizeYear({year, invoices, payments, timeZone});

  const {renderYearSummaryPdf} = await import('./renderYearSummaryPdf.js');
  const today = getLocalDate(clock.now(), timeZone);
  const pdf = await renderYearSummaryPdf({summary, business, today});
  const csv = createPaymentsCsv({
    entries: summary.entries,
    invoices,
    clients,
    business,
  });
  return [
    {path: `Revenue summary ${year}.pdf`, content: pdf},
    {path: `Payments ${year}.csv`, content: Buffer.from(csv)},
  ];
}

/** A pack leaves out the PDFs of void and reopened invoices, which are not paid. */
export async function planYearClose(context, {year}, items) {
  const {db, clock, business} = context;
  return {
    fileName: createSafeFileName(business.name, 'zip', ` year-close ${year}`),
    generatedEntries: await createReportEntries(context, year),
    items: items.filter(item => item.year === year && !item.label),
    publishZip(transaction, fileFields) {
      const packRef = db.doc(`archiveItems/${getPackId(business.id, year)}`);
      createRecord(transaction, packRef, {
        ...fileFields,
        businessId: business.id,
        kind: 'year_close',
        year,
        month: null,
        invoiceId: null,
        createdAt: clock.now(),
      });
    },
  };
}
