import {archiveDueInvoices} from '~server/archive/archiveDueInvoices';
import {archiveInvoice} from '~server/archive/archiveInvoice';
import * as fileStorage from '~server/files/fileStorage';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  voidTestInvoice,
} from '~support/invoices';
import {extractPdfText} from '~support/pdf';
import {
  createAuthHeaders,
  createTestMember,
  listTestRecords,
  startHttpServer,
  updateTestRecord,
} from '~support/server';

const APRIL_TIME = Date.parse('2027-04-02T18:00Z');

let fixture;
let context;
let invoice;

beforeEach(async () => {
  fixture = await createInvoiceFixture({invoicePrefix: 'INV/27/'});
  ({context} = fixture);
  invoice = await createSentInvoice(fixture, {
    lineItems: [createTestLineItem({taxable: true})],
  });
});

afterEach(() => jest.restoreAllMocks());

const listItems = () =>
  listTestRecords(context, 'archiveItems', fixture.business.id);

async function listFileUrls() {
  const files = await listTestRecords(context, 'files', fixture.business.id);
  return files.map(file => `/media/${file.id}`);
}

async function payAndArchive(overrides) {
  const payment = await recordTestPayment(fixture, invoice, overrides);
  await archiveDueInvoices(context);
  return payment;
}

async function downloadItemAs(member) {
  const [{fileUrl}] = await listItems();
  const serverUrl = await startHttpServer(context);
  return fetch(serverUrl + fileUrl, {
    headers: createAuthHeaders(context, member),
  });
}

/** Runs `callback` after the next render, before the archive commits. */
function interceptNextFileWrite(callback) {
  const {writeFile} = fileStorage;
  jest
    .spyOn(fileStorage, 'writeFile')
    .mockImplementationOnce(async (...parameters) => {
      await callback();
      return writeFile(...parameters);
    });
}

test('stores the item under the local month of the payment', async () => {
  await payAndArchive({paidAt: Date.parse('2027-01-01T05:30Z')});

  expect(await listItems()).toMatchObject([
    {
      id: invoice.id,
      kind: 'invoice_pdf',
      year: 2026,
      month: 12,
      paidDate: '2026-12-31',
      number: 'INV/27/1001',
      clientName: 'Maria Lopez',
      total: 22000,
      fileName: 'INV-27-1001 Maria Lopez.pdf',
      label: null,
    },
  ]);
  expect((await reloadInvoice(fixture, invoice)).archiveDueAt).toBeNull();
});

test('the PDF prints the issued tax rate and address after edits', async () => {
  await updateTestRecord(context, 'businesses', fixture.business.id, {
    taxRatePct: 20,
  });
  await updateTestRecord(context, 'clients', fixture.client.id, {
    address: '1 New Street',
  });
  await payAndArchive();

  const response = await downloadItemAs(fixture.owner);

  const text = extractPdfText(Buffer.from(await response.arrayBuffer()));
  expect(text).toMatch(/paid in full/i);
  expect(text).toContain('Sales tax 10%');
  expect(text).toContain('18 Oak Street');
});

test('crew cannot download the PDF', async () => {
  await payAndArchive();

  const response = await downloadItemAs(
    await createTestMember(context, fixture.business),
  );

  expect(response.status).toBe(404);
});

test('archives a zero-total invoice under its issueDate', async () => {
  await createSentInvoice(fixture, {
    lineItems: [createTestLineItem({unitPrice: 0})],
  });
  context.clock.setTime(APRIL_TIME);

  await archiveDueInvoices(context);

  expect(await listItems()).toMatchObject([{paidDate: '2027-03-15'}]);
});

test('stores no item for a part-paid, draft or unpaid void invoice', async () => {
  await recordTestPayment(fixture, await createDraftInvoice(fixture));
  await voidTestInvoice(fixture, await createSentInvoice(fixture));

  await payAndArchive({amount: 5000});

  expect(await listItems()).toEqual([]);
});

test('concurrent runs store one item and one file', async () => {
  await recordTestPayment(fixture, invoice);

  await Promise.all([
    archiveInvoice(context, invoice),
    archiveInvoice(context, invoice),
  ]);

  const [item] = await listItems();
  expect(await listFileUrls()).toEqual([item.fileUrl]);
});

test('keeps the PDF after an overpayment', async () => {
  await payAndArchive();
  const [item] = await listItems();

  await payAndArchive({amount: 100});

  expect(await listFileUrls()).toEqual([item.fileUrl]);
});

test.each([
  ['reopened', payment => reverseTestPayment(fixture, payment)],
  ['void', () => voidTestInvoice(fixture, invoice)],
])(
  'labels the item %s and keeps its file',
  async (expectedLabel, changeInvoice) => {
    await changeInvoice(await payAndArchive());

    await archiveDueInvoices(context);

    const [item] = await listItems();
    expect(item.label).toBe(expectedLabel);
    expect(await listFileUrls()).toEqual([item.fileUrl]);
  },
);

test('replaces the item and its file when the invoice is paid again', async () => {
  await reverseTestPayment(fixture, await payAndArchive());
  await archiveDueInvoices(context);
  const [oldItem] = await listItems();

  await payAndArchive({paidAt: APRIL_TIME});

  const [item] = await listItems();
  expect(item).toMatchObject({month: 4, label: null});
  expect(item.fileUrl).not.toBe(oldItem.fileUrl);
  expect(await listFileUrls()).toEqual([item.fileUrl]);
});

test('replaces the item after a reversal that leaves the invoice paid', async () => {
  const mistakenPayment = await payAndArchive();
  await payAndArchive({paidAt: APRIL_TIME});

  await reverseTestPayment(fixture, mistakenPayment);
  await archiveDueInvoices(context);

  expect(await listItems()).toMatchObject([{month: 4, label: null}]);
});

test('discards a PDF whose payment was reversed during the render', async () => {
  interceptNextFileWrite(() => reverseTestPayment(fixture, {id: 'p1'}));

  await payAndArchive({id: 'p1'});

  expect(await listItems()).toEqual([]);
  expect(await listFileUrls()).toEqual([]);
  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    status: 'sent',
    archiveDueAt: null,
  });
});

test('stays due if the payment was replaced during the render', async () => {
  interceptNextFileWrite(async () => {
    await reverseTestPayment(fixture, {id: 'p1'});
    await recordTestPayment(fixture, invoice, {paidAt: APRIL_TIME});
  });
  await payAndArchive({id: 'p1'});
  expect(await listFileUrls()).toEqual([]);

  await archiveDueInvoices(context);

  expect(await listItems()).toMatchObject([{month: 4}]);
});

test('the scheduled run retries after a storage failure', async () => {
  await recordTestPayment(fixture, invoice);
  interceptNextFileWrite(() => Promise.reject(new Error('UNAVAILABLE')));
  await expect(archiveInvoice(context, invoice)).rejects.toThrow('UNAVAILABLE');

  await archiveDueInvoices(context);

  expect(await listItems()).toHaveLength(1);
});
