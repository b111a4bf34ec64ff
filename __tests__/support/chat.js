import {randomUUID} from 'node:crypto';
import {applySyncOpAs, createTestBusiness, createTestMember} from './server';
import {createTestWorkOrder} from './workOrders';

/** A business with one work order, its `assignee` and an `unassigned` crew member. */
export async function createChatFixture(context) {
  const {business, owner} = await createTestBusiness(context);
  const [assignee, unassigned] = await Promise.all([
    createTestMember(context, business, {name: 'Marcus Lee'}),
    createTestMember(context, business, {name: 'Priya Shah'}),
  ]);
  const workOrder = await createTestWorkOrder(context, business, {
    assigneeIds: [assignee.id],
    // Keeps the trigger from creating an assignment notification.
    updatedBy: assignee.id,
  });
  return {context, business, owner, assignee, unassigned, workOrder};
}

/** Creates a message with a SyncOp of `sender`. Returns `{id, status, error}`. */
export async function sendTestMessage(context, sender, fields) {
  const id = randomUUID();
  const now = context.clock.now();
  const result = await applySyncOpAs(context, sender, {
    table: 'messages',
    recordId: id,
    payload: {
      channel: 'team',
      body: 'On my way',
      hasPhoto: false,
      photoUrl: null,
      sentAt: now,
      createdAt: now,
      ...fields,
    },
  });
  return {id, ...result};
}
