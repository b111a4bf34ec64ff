import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {createChatFixture, sendTestMessage} from '~support/chat';
import {
  applySyncOpAs,
  createAuthHeaders,
  createTestBusiness,
  createTestContext,
  getTestRecord,
  startHttpServer,
} from '~support/server';

const context = createTestContext();
let fixture;

beforeAll(async () => {
  await startHttpServer(context);
  const {owner: otherBusinessOwner} = await createTestBusiness(context);
  fixture = {...(await createChatFixture(context)), otherBusinessOwner};
});

describe('applyMessageOp', () => {
  test('stores the caller as senderId, whatever the payload names', async () => {
    const {owner, assignee} = fixture;

    const {id} = await sendTestMessage(context, assignee, {senderId: owner.id});

    expect(await getTestRecord(context, 'messages', id)).toMatchObject({
      senderId: assignee.id,
      clientTempId: id,
    });
  });

  test.each(['upsert', 'delete'])(
    'rejects the owner’s %s of another member’s message',
    async op => {
      const {id} = await sendTestMessage(context, fixture.assignee);

      const {error} = await applySyncOpAs(context, fixture.owner, {
        table: 'messages',
        recordId: id,
        op,
        payload: {body: 'Edited'},
      });

      expect(error.code).toBe('not-found');
    },
  );

  test.each([
    ['unassigned', 'not-assigned'],
    ['otherBusinessOwner', 'not-found'],
  ])('rejects a thread message from %s', async (caller, expectedCode) => {
    const {error} = await sendTestMessage(context, fixture[caller], {
      channel: fixture.workOrder.id,
    });

    expect(error.code).toBe(expectedCode);
  });

  test('rejects a body of 4,001 characters and names the limit', async () => {
    const {error} = await sendTestMessage(context, fixture.owner, {
      body: 'a'.repeat(4001),
    });

    expect(error.details.message).toBe('Use at most 4,000 characters');
  });
});

describe('message photos', () => {
  async function uploadPhoto(caller, params) {
    const query = new URLSearchParams({purpose: 'message', ...params});
    const image = sharp({
      create: {width: 4, height: 4, channels: 3, background: 'teal'},
    });
    return fetch(`${context.config.serverUrl}/media/${randomUUID()}?${query}`, {
      method: 'PUT',
      headers: {
        ...createAuthHeaders(context, caller),
        'Content-Type': 'image/png',
      },
      body: await image.png().toBuffer(),
    });
  }

  async function listReaders(uploadResponse) {
    const {url} = await uploadResponse.json();
    const readers = [];
    for (const caller of [
      'owner',
      'assignee',
      'unassigned',
      'otherBusinessOwner',
    ]) {
      const {ok} = await fetch(context.config.serverUrl + url, {
        headers: createAuthHeaders(context, fixture[caller]),
      });
      if (ok) {
        readers.push(caller);
      }
    }
    return readers;
  }

  test('serves a thread’s photo to the owner and the assignee only', async () => {
    const response = await uploadPhoto(fixture.assignee, {
      workOrderId: fixture.workOrder.id,
    });

    expect(await listReaders(response)).toEqual(['owner', 'assignee']);
  });

  test('serves a team photo to the members of the business only', async () => {
    const response = await uploadPhoto(fixture.assignee);

    expect(await listReaders(response)).toEqual([
      'owner',
      'assignee',
      'unassigned',
    ]);
  });

  test('rejects an upload to a thread by unassigned crew', async () => {
    const response = await uploadPhoto(fixture.unassigned, {
      workOrderId: fixture.workOrder.id,
    });

    expect((await response.json()).code).toBe('not-assigned');
  });
});
