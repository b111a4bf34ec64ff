import {randomUUID} from 'node:crypto';
import {createNotifications} from '~server/notifications/createNotificationTriggers';
import {createChatFixture, sendTestMessage} from '~support/chat';
import {
  applySyncOpAs,
  createTestContext,
  createTestRecord,
  listTestRecords,
  TEST_BUSINESS_CONTENT,
  updateTestRecord,
} from '~support/server';

const context = createTestContext();
const {db} = context;
const SNAPSHOT = {business: TEST_BUSINESS_CONTENT, client: {name: 'Grace Lin'}};
let fixture;

beforeEach(async () => {
  fixture = await createChatFixture(context);
});

/** Delivers the event of the write that `runWrite` makes to `path`, and returns it. */
async function deliverWrite(path, runWrite) {
  const before = await db.doc(path).get();
  await runWrite();
  const change = {before, after: await db.doc(path).get()};
  await createNotifications(context, change);
  return change;
}

const createBusinessRecord = (table, fields) =>
  createTestRecord(context, table, {
    businessId: fixture.business.id,
    ...fields,
  });

const deliverUpdate = (table, id, changes) =>
  deliverWrite(`${table}/${id}`, () =>
    updateTestRecord(context, table, id, changes),
  );

function editWorkOrder(member, payload) {
  const recordId = fixture.workOrder.id;
  return deliverWrite(`workOrders/${recordId}`, () =>
    applySyncOpAs(context, member, {table: 'workOrders', recordId, payload}),
  );
}

/** Sends a message, and returns its undelivered event. */
async function createMessageChange(sender, fields) {
  context.clock.advanceTime(1);
  const {id} = await sendTestMessage(context, sender, fields);
  return {before: {exists: false}, after: await db.doc(`messages/${id}`).get()};
}

const deliverMessage = async (sender, fields) =>
  createNotifications(context, await createMessageChange(sender, fields));

async function updateSentQuote(changes) {
  const {id} = await createBusinessRecord('quotes', {
    status: 'sent',
    number: 'Q-1001',
    total: 48000,
    snapshot: SNAPSHOT,
  });
  return deliverUpdate('quotes', id, changes);
}

async function payInvoice({method = 'online', ...invoiceFields} = {}) {
  const invoice = await createBusinessRecord('invoices', {
    status: 'paid',
    number: 'INV-1001',
    snapshot: SNAPSHOT,
    total: 12500,
    amountPaid: 12500,
    ...invoiceFields,
  });
  const id = randomUUID();
  return deliverWrite(`payments/${id}`, () =>
    createBusinessRecord('payments', {
      id,
      invoiceId: invoice.id,
      method,
      recordedBy: method === 'online' ? null : fixture.owner.id,
      amount: 12500,
    }),
  );
}

async function failMailJob(previousStatus = 'queued') {
  const invoice = await createBusinessRecord('invoices', {number: 'INV-1001'});
  const {id} = await createBusinessRecord('mailJobs', {
    status: previousStatus,
    to: 'grace@example.com',
    recordPath: `invoices/${invoice.id}`,
  });
  return deliverUpdate('mailJobs', id, {status: 'failed'});
}

const listNotifications = () =>
  listTestRecords(context, 'notifications', fixture.business.id);

/** Returns sorted `recipient: title | body` lines. */
async function describeNotifications() {
  const getRecipient = ownerId =>
    Object.keys(fixture).find(name => fixture[name].id === ownerId);
  return (await listNotifications())
    .map(({ownerId, title, body}) =>
      `${getRecipient(ownerId)}: ${title} | ${body}`.replace(/\s/g, ' '),
    )
    .sort();
}

describe('events with an amount notify the owner and no crew member', () => {
  test.each([
    [{status: 'viewed'}, 'viewed | Grace Lin · Q-1001 · $480.00'],
    [
      {status: 'approved', approvalMethod: 'link'},
      'approved | Grace Lin · Q-1001 · $480.00',
    ],
    [
      {status: 'declined', declineReason: 'Too soon'},
      'declined | Grace Lin · Q-1001 · $480.00 · Too soon',
    ],
  ])('a quote changes to %j', async (changes, expectedText) => {
    await updateSentQuote(changes);

    expect(await describeNotifications()).toEqual([
      `owner: Quote ${expectedText}`,
    ]);
  });

  test('an online payment', async () => {
    await payInvoice();

    expect(await describeNotifications()).toEqual([
      'owner: Payment received | Grace Lin paid $125.00 online for INV-1001',
    ]);
  });

  test('an online overpayment', async () => {
    await payInvoice({amountPaid: 16500});

    expect(await describeNotifications()).toEqual([
      'owner: Invoice overpaid by $40.00 | Grace Lin paid $125.00 online for INV-1001. Refund the extra in Stripe.',
    ]);
  });

  test('the owner’s own cash payment that is replayed after a void', async () => {
    await payInvoice({method: 'cash', status: 'void', voidedAt: 1});

    expect(await describeNotifications()).toEqual([
      'owner: Payment on a void invoice | Grace Lin paid $125.00 for INV-1001. Refund it if it isn’t owed.',
    ]);
  });

  test('an online payment of a void invoice', async () => {
    await payInvoice({status: 'void', voidedAt: 1});

    expect(await describeNotifications()).toEqual([
      'owner: Payment on a void invoice | Grace Lin paid $125.00 online for INV-1001. Refund it in Stripe if it isn’t owed.',
    ]);
  });
});

test.each([
  [
    'a manual approval',
    () => updateSentQuote({status: 'approved', approvalMethod: 'manual'}),
  ],
  ['a cash payment', () => payInvoice({method: 'cash'})],
  ['a second failure of an email', () => failMailJob('failed')],
  [
    'the upload of a message’s photo',
    async () => {
      const {id} = await sendTestMessage(context, fixture.owner, {
        hasPhoto: true,
      });
      await deliverUpdate('messages', id, {photoUrl: `/media/${id}`});
    },
  ],
  [
    'the owner’s assignment to themselves',
    () =>
      editWorkOrder(fixture.owner, {
        assigneeIds: [fixture.assignee.id, fixture.owner.id],
      }),
  ],
])('notifies nobody of %s', async (_title, deliverEvent) => {
  await deliverEvent();

  expect(await listNotifications()).toEqual([]);
});

test('notifies the owner of a failed email', async () => {
  await failMailJob();

  expect(await describeNotifications()).toEqual([
    'owner: Email not delivered · INV-1001 | It hasn’t reached grace@example.com. Check the address.',
  ]);
});

describe('work orders', () => {
  test('names the new start in the business time zone', async () => {
    await editWorkOrder(fixture.owner, {
      start: Date.parse('2027-03-17T02:00Z'),
      end: Date.parse('2027-03-17T03:00Z'),
    });

    expect(await describeNotifications()).toEqual([
      'assignee: Job moved | Kitchen sink repipe · Tue, Mar 16, 9:00 PM',
    ]);
  });

  test('notifies the assignee of a cancellation', async () => {
    await editWorkOrder(fixture.owner, {status: 'cancelled'});

    expect(await describeNotifications()).toEqual([
      'assignee: Job cancelled | Kitchen sink repipe · Mon, Mar 15, 10:00 AM',
    ]);
  });

  test('a reassignment replaces the former assignee’s message notification', async () => {
    await deliverMessage(fixture.owner, {channel: fixture.workOrder.id});

    await editWorkOrder(fixture.owner, {assigneeIds: [fixture.unassigned.id]});

    expect(await describeNotifications()).toEqual([
      'assignee: You’re no longer on this job | Kitchen sink repipe · Mon, Mar 15, 10:00 AM',
      'unassigned: New job for you | Kitchen sink repipe · Mon, Mar 15, 10:00 AM',
    ]);
  });

  test('notifies the owner of a completion', async () => {
    await deliverUpdate('workOrders', fixture.workOrder.id, {
      status: 'completed',
      signerName: 'Grace Lin',
    });

    expect(await describeNotifications()).toEqual([
      'owner: Job completed | Kitchen sink repipe · Signed by Grace Lin',
    ]);
  });
});

describe('messages', () => {
  test('a team message notifies every active member except its sender', async () => {
    await updateTestRecord(context, 'members', fixture.assignee.id, {
      active: false,
    });

    await deliverMessage(fixture.owner);

    expect(await describeNotifications()).toEqual([
      'unassigned: Dana Reyes · Team chat | On my way',
    ]);
  });

  test('a thread message does not notify unassigned crew', async () => {
    await deliverMessage(fixture.assignee, {channel: fixture.workOrder.id});

    expect(await describeNotifications()).toEqual([
      'owner: Marcus Lee · Kitchen sink repipe | On my way',
    ]);
  });

  test('keeps the later message when events arrive out of order', async () => {
    const earlierChange = await createMessageChange(fixture.assignee, {
      body: 'First',
    });
    await deliverMessage(fixture.unassigned, {body: 'Second'});

    await createNotifications(context, earlierChange);

    expect(await describeNotifications()).toContain(
      'owner: Priya Shah · Team chat | Second',
    );
  });
});

test.each([
  ['quotes', () => updateSentQuote({status: 'viewed'})],
  ['payments', payInvoice],
  ['mailJobs', failMailJob],
  ['workOrders', () => editWorkOrder(fixture.owner, {status: 'cancelled'})],
  [
    'messages',
    () => createMessageChange(fixture.owner, {channel: fixture.workOrder.id}),
  ],
])(
  'a repeated event on %s leaves its one notification read',
  async (_table, createChange) => {
    const change = await createChange();
    await createNotifications(context, change);
    const [{id}] = await listNotifications();
    const readNotification = await updateTestRecord(
      context,
      'notifications',
      id,
      {readAt: 1},
    );

    await createNotifications(context, change);

    expect(await listNotifications()).toEqual([readNotification]);
  },
);
