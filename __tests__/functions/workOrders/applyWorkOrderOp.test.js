import {randomUUID} from 'node:crypto';
import {DAY_MS} from '~domain/dates/durations';
import {
  applySyncOpAs,
  createTestBusiness,
  createTestContext,
  createTestMember,
  listTestRecords,
  runOperationAs,
} from '~support/server';
import {createTestSignature} from '~support/signatures';
import {
  buildTestSignOff,
  createWorkOrderFixture,
  editTestWorkOrder,
  reloadWorkOrder,
  TEST_JOB_FIELDS,
} from '~support/workOrders';

const context = createTestContext();
let fixture, owner, assignee;

beforeEach(async () => {
  fixture = await createWorkOrderFixture(context);
  ({owner, assignee} = fixture);
});

const applyEdit = (member, payload) =>
  editTestWorkOrder(fixture, member, payload);
const applySignOff = async (member, overrides) =>
  applyEdit(member, await buildTestSignOff(fixture, overrides));

describe('creation', () => {
  const payload = {...TEST_JOB_FIELDS, start: 1000, end: 2000, createdAt: 1};

  beforeEach(() => {
    fixture.workOrder = {id: randomUUID()};
  });

  test('ignores server fields in the payload', async () => {
    await applyEdit(owner, {...payload, quoteId: 'q', signerName: 'Forged'});

    expect(await reloadWorkOrder(fixture)).toMatchObject({
      title: 'Kitchen sink repipe',
      status: 'scheduled',
      quoteId: null,
      signerName: '',
    });
  });

  test('keeps a later edit when the create op is replayed', async () => {
    await applyEdit(owner, payload);
    await applyEdit(owner, {title: 'Renamed'});

    expect(await applyEdit(owner, payload)).toEqual({status: 'applied'});
    expect((await reloadWorkOrder(fixture)).title).toBe('Renamed');
  });

  test('rejects a crew member', async () => {
    expect((await applyEdit(assignee, payload)).error.code).toBe('owner-only');
  });
});

describe('editing', () => {
  test('rejects an end before the start', async () => {
    const {error} = await applyEdit(owner, {start: 2000, end: 1000});

    expect(error.details).toEqual({
      field: 'end',
      message: 'The job has to end after it starts',
    });
  });

  test('stores the caller as the author of a note', async () => {
    await applyEdit(assignee, {
      newNote: {id: 'n', text: 'Valve seized', authorId: owner.id},
    });

    expect((await reloadWorkOrder(fixture)).notes).toMatchObject([
      {text: 'Valve seized', authorId: assignee.id},
    ]);
  });

  test.each([
    {title: 'Renamed'},
    {start: 1000, end: 2000},
    {assigneeIds: []},
    {status: 'cancelled'},
    {status: 'scheduled'},
    {checklistChanges: [{id: 'item-1', text: null}]},
  ])('rejects %j from an assignee', async payload => {
    expect((await applyEdit(assignee, payload)).error.code).toBe('owner-only');
  });

  test('rejects another business’s owner', async () => {
    const other = await createTestBusiness(context);

    expect((await applyEdit(other.owner, {title: 'X'})).error.code).toBe(
      'not-found',
    );
  });

  test('rejects a crew member who was never assigned', async () => {
    const member = await createTestMember(context, fixture.business);

    expect((await applyEdit(member, {})).error.code).toBe('not-assigned');
    expect((await applySignOff(member)).error.code).toBe('not-assigned');
  });

  test('rejects a deletion', async () => {
    const {error} = await applySyncOpAs(context, owner, {
      table: 'workOrders',
      recordId: fixture.workOrder.id,
      op: 'delete',
    });

    expect(error.code).toBe('read-only');
  });
});

describe('last-write-wins', () => {
  test('rejects with the superseded group and stores the other fields', async () => {
    await applyEdit(owner, {title: 'Later', updatedAt: 3});

    const {error} = await applyEdit(owner, {
      title: 'Earlier',
      address: '1 Elm Street',
      updatedAt: 2,
    });

    expect(error).toEqual({code: 'stale-fields', details: {groups: ['title']}});
    expect(await reloadWorkOrder(fixture)).toMatchObject({
      title: 'Later',
      address: '1 Elm Street',
    });
  });

  test('accepts an earlier edit that has the stored value', async () => {
    const checklistChanges = [{id: 'item-1', done: true}];
    await applyEdit(owner, {checklistChanges, updatedAt: 3});

    expect(await applyEdit(assignee, {checklistChanges, updatedAt: 2})).toEqual(
      {status: 'applied'},
    );
  });

  test('accepts an applied op that is replayed after a later edit', async () => {
    const syncOp = {
      id: 'op',
      table: 'workOrders',
      recordId: fixture.workOrder.id,
      payload: {title: 'Earlier', updatedAt: 2},
    };
    await applySyncOpAs(context, owner, syncOp);
    await applyEdit(owner, {title: 'Later', updatedAt: 3});

    expect(await applySyncOpAs(context, owner, syncOp)).toEqual({
      status: 'applied',
    });
  });
});

describe('sign-off', () => {
  test.each([
    ['signerName', ' '],
    ['signature', ''],
    ['signature', undefined],
  ])('rejects %s %p', async (field, value) => {
    const {error} = await applySignOff(assignee, {[field]: value});

    expect(error.details.field).toBe(field);
  });

  test('leaves the work order open after a blank signature', async () => {
    await applySignOff(assignee, {signature: await createTestSignature('')});

    expect((await reloadWorkOrder(fixture)).status).toBe('scheduled');
  });

  test('stores one signature when the op is replayed', async () => {
    await applySignOff(assignee);

    expect(await applySignOff(assignee)).toEqual({status: 'applied'});
    expect(
      await listTestRecords(context, 'files', fixture.business.id),
    ).toHaveLength(1);
  });

  test('rejects a second signer', async () => {
    await applySignOff(assignee);

    const {error} = await applySignOff(owner, {signerName: 'Leo Hart'});

    expect(error.code).toBe('work-order-completed');
  });

  test('rejects a later cancellation', async () => {
    await applySignOff(assignee);

    const {error} = await applyEdit(owner, {status: 'cancelled'});

    expect(error.code).toBe('work-order-completed');
  });
});

describe('a former assignee', () => {
  beforeEach(() => {
    context.clock.setTime(context.clock.now());
    return applyEdit(owner, {assigneeIds: []});
  });

  test.each([
    ['signs off', () => buildTestSignOff(fixture)],
    ['ticks an item', () => ({checklistChanges: [{id: 'item-1', done: true}]})],
  ])('%s for 7 days without receiving the record', async (_, buildPayload) => {
    context.clock.advanceTime(7 * DAY_MS);
    const syncOp = {
      id: 'op',
      table: 'workOrders',
      recordId: fixture.workOrder.id,
      op: 'upsert',
      payload: {...(await buildPayload()), updatedAt: 1},
    };

    expect(
      await runOperationAs(context, assignee, 'applySyncOps', {
        syncOps: [syncOp],
      }),
    ).toEqual({results: [{opId: 'op', status: 'applied'}], changes: []});
  });

  test('cannot sign off after 7 days', async () => {
    context.clock.advanceTime(7 * DAY_MS + 1);

    expect((await applySignOff(assignee)).error.code).toBe('not-assigned');
  });

  test('cannot edit after 7 days', async () => {
    context.clock.advanceTime(7 * DAY_MS + 1);

    const {error} = await applyEdit(assignee, {status: 'in_progress'});

    expect(error.code).toBe('not-assigned');
  });
});
