// Boundaries of docs/limits.md that no feature's own tests cover.
import {randomUUID} from 'node:crypto';
import {KB, MB} from '~domain/limits';
import {signatureSchema} from '~domain/schemas/signature';
import {sendTestMessage} from '~support/chat';
import {
  createDraftInvoice,
  createTestLineItem,
  reloadInvoice,
  sendTestInvoice,
} from '~support/invoices';
import {runOwnerOperation} from '~support/onlinePayments';
import {
  applySyncOpAs,
  createAuthHeaders,
  createTestContext,
  startHttpServer,
} from '~support/server';
import {encodeSignature} from '~support/signatures';
import {
  createTestJpeg,
  createWorkOrderFixture,
  editTestWorkOrder,
} from '~support/workOrders';

const context = createTestContext();
let fixture;
let invoice;

beforeEach(async () => {
  fixture = await createWorkOrderFixture(context);
  invoice = await createDraftInvoice(fixture);
});

function editRecord(table, record, changes) {
  const {createdAt, ...fields} = record;
  return applySyncOpAs(context, fixture.owner, {
    table,
    recordId: record.id,
    payload: {...fields, ...changes},
  });
}

/** Saves 500 lines, with notes that pad their JSON to `byteLength`. */
function saveInvoiceOfSize(byteLength) {
  const lineItems = Array.from({length: 500}, (_, sort) =>
    createTestLineItem({description: 'x'.repeat(290), unitPrice: 40, sort}),
  );
  const paddingLength =
    byteLength - JSON.stringify({lineItems, notes: ''}).length;
  return editRecord('invoices', invoice, {
    lineItems,
    notes: 'x'.repeat(paddingLength),
  });
}

function extendChecklist(itemCount) {
  const checklistChanges = Array.from(
    {length: itemCount - fixture.workOrder.checklist.length},
    () => ({id: randomUUID(), text: 'Task'}),
  );
  return editTestWorkOrder(fixture, fixture.owner, {checklistChanges});
}

describe.each([
  {
    inputName: 'line description length',
    limit: 5000,
    expectedMessage: '5,000 characters',
    saveInput: length =>
      editRecord('invoices', invoice, {
        lineItems: [createTestLineItem({description: 'é'.repeat(length)})],
      }),
  },
  {
    inputName: 'notes length',
    limit: 10000,
    expectedMessage: '10,000 characters',
    saveInput: length =>
      editRecord('invoices', invoice, {notes: 'é'.repeat(length)}),
  },
  {
    inputName: 'chat message length',
    limit: 4000,
    expectedMessage: '4,000 characters',
    saveInput: length =>
      sendTestMessage(context, fixture.owner, {body: 'é'.repeat(length)}),
  },
  {
    inputName: 'client name length',
    limit: 200,
    expectedMessage: '200 characters',
    saveInput: length =>
      editRecord('clients', fixture.client, {name: 'é'.repeat(length)}),
  },
  {
    inputName: 'checklist item count',
    limit: 500,
    expectedMessage: '500 tasks',
    saveInput: extendChecklist,
  },
  {
    inputName: 'document byte length',
    limit: 200 * KB,
    expectedMessage: '200 KB',
    saveInput: saveInvoiceOfSize,
  },
])('$inputName', ({limit, expectedMessage, saveInput}) => {
  test(`accepts ${limit}`, async () => {
    expect(await saveInput(limit)).toMatchObject({status: 'applied'});
  });

  test(`rejects ${limit + 1} and names the limit`, async () => {
    const {error} = await saveInput(limit + 1);

    expect(error.details.message).toContain(expectedMessage);
  });
});

test('sends an invoice of 500 lines and 200 KB', async () => {
  await saveInvoiceOfSize(200 * KB);

  await sendTestInvoice(fixture, await reloadInvoice(fixture, invoice));

  const {status, lineItems} = await reloadInvoice(fixture, invoice);
  expect([status, lineItems.length]).toEqual(['sent', 500]);
});

test('signatureSchema accepts 200 KB', () => {
  const signature = encodeSignature(Buffer.alloc(200 * KB));

  expect(signatureSchema.safeParse(signature).success).toBe(true);
});

test('accepts an upload of 8 MB', async () => {
  const serverUrl = await startHttpServer(context);

  const response = await fetch(
    `${serverUrl}/media/${randomUUID()}?purpose=logo`,
    {
      method: 'PUT',
      headers: {
        ...createAuthHeaders(context, fixture.owner),
        'Content-Type': 'image/jpeg',
      },
      // A decoder ignores the zeros after the image.
      body: Buffer.concat([await createTestJpeg()], 8 * MB),
    },
  );

  expect(response.status).toBe(200);
});

test('rejects an invite as email 501 of the day', async () => {
  const inviteMember = email =>
    runOwnerOperation(fixture, 'inviteMember', {
      name: 'Sam Carter',
      email,
      role: 'crew',
      requestId: randomUUID(),
    });
  await context.db
    .doc(`mailQuotas/${fixture.business.id}`)
    .set({date: '2027-03-15', emailCount: 499});
  await inviteMember('email500@example.com');

  await expect(inviteMember('email501@example.com')).rejects.toMatchObject({
    code: 'email-limit',
  });
});
