import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {DAY_MS} from '~domain/dates/durations';
import {MB} from '~domain/limits';
import {getFile, writeFile} from '~server/files/fileStorage';
import {
  applySyncOpAs,
  createAuthHeaders,
  createTestBusiness,
  createTestContext,
  createTestMember,
  getTestRecord,
  startHttpServer,
  updateTestRecord,
} from '~support/server';
import {
  createTestJpeg,
  createWorkOrderFixture,
  editTestWorkOrder,
} from '~support/workOrders';

const context = createTestContext();
let serverUrl, jpeg, fixture, owner, assignee, photoId;

beforeAll(async () => {
  serverUrl = await startHttpServer(context);
  jpeg = await createTestJpeg();
});

beforeEach(async () => {
  fixture = await createWorkOrderFixture(context);
  ({owner, assignee} = fixture);
  photoId = randomUUID();
});

async function uploadPhoto(caller, body = jpeg) {
  const query = `purpose=photo&workOrderId=${fixture.workOrder.id}`;
  const response = await fetch(`${serverUrl}/media/${photoId}?${query}`, {
    method: 'PUT',
    headers: {
      'Content-Type': 'image/jpeg',
      ...createAuthHeaders(context, caller),
    },
    body,
  });
  return response.json();
}

async function downloadPhoto(caller, suffix = '') {
  const response = await fetch(`${serverUrl}/media/${photoId}${suffix}`, {
    headers: createAuthHeaders(context, caller),
  });
  return {
    status: response.status,
    body: Buffer.from(await response.arrayBuffer()),
  };
}

function applyPhotoOp(member, syncOp) {
  return applySyncOpAs(context, member, {
    table: 'photos',
    recordId: photoId,
    ...syncOp,
  });
}

function createPhoto(member) {
  return applyPhotoOp(member, {
    payload: {
      workOrderId: fixture.workOrder.id,
      url: null,
      caption: '',
      uploadState: 'pending',
      takenAt: 1,
      createdAt: 1,
    },
  });
}

const removeAssignee = () =>
  editTestWorkOrder(fixture, owner, {assigneeIds: []});

describe('/media', () => {
  test.each([
    ['photo', ''],
    ['thumbnail', '.thumbnail'],
  ])('serves a %s only to the owner and the assignee', async (_, suffix) => {
    await uploadPhoto(assignee);
    const callers = [
      owner,
      assignee,
      await createTestMember(context, fixture.business),
      (await createTestBusiness(context)).owner,
    ];

    const responses = await Promise.all(
      callers.map(caller => downloadPhoto(caller, suffix)),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 404, 404]);
  });

  test('scales a thumbnail to 512 pixels', async () => {
    await uploadPhoto(assignee, await sharp(jpeg).resize(1024).toBuffer());

    const {body} = await downloadPhoto(owner, '.thumbnail');

    expect(await sharp(body).metadata()).toMatchObject({
      width: 512,
      height: 384,
    });
  });

  test('rejects the upload of a deleted photo', async () => {
    await createPhoto(assignee);
    await applyPhotoOp(owner, {op: 'delete'});

    expect((await uploadPhoto(assignee)).code).toBe('not-found');
  });

  test('rejects an upload by a crew member who was never assigned', async () => {
    const member = await createTestMember(context, fixture.business);

    expect((await uploadPhoto(member)).code).toBe('not-assigned');
  });

  test('rejects an upload by a deactivated assignee', async () => {
    await updateTestRecord(context, 'members', assignee.id, {active: false});

    expect((await uploadPhoto(assignee)).code).toBe('not-a-member');
  });

  test('accepts a former assignee’s upload without serving it back', async () => {
    await removeAssignee();

    expect(await uploadPhoto(assignee)).toEqual({url: `/media/${photoId}`});
    expect((await downloadPhoto(assignee)).status).toBe(404);
  });

  test('rejects a former assignee’s upload after 7 days', async () => {
    await removeAssignee();
    context.clock.advanceTime(7 * DAY_MS + 1);

    expect((await uploadPhoto(assignee)).code).toBe('not-assigned');
  });

  test.each([
    ['invalid-image', Buffer.from('%PDF-1.7')],
    ['file-too-large', Buffer.alloc(8 * MB + 1)],
  ])('answers %s for an unusable body', async (expectedCode, body) => {
    expect((await uploadPhoto(assignee, body)).code).toBe(expectedCode);
  });
});

describe('a work order with 200 photos', () => {
  beforeEach(async () => {
    const batch = context.db.batch();
    for (let index = 0; index < 199; index += 1) {
      batch.create(context.db.collection('files').doc(), {
        purpose: 'photo',
        workOrderId: fixture.workOrder.id,
      });
    }
    await batch.commit();
    await uploadPhoto(assignee);
  });

  test('rejects another upload', async () => {
    photoId = randomUUID();

    expect((await uploadPhoto(assignee)).code).toBe('photo-limit');
  });

  test('accepts a repetition of the last upload', async () => {
    expect(await uploadPhoto(assignee)).toEqual({url: `/media/${photoId}`});
  });
});

describe('applyPhotoOp', () => {
  test('rejects a photo on another person’s work order', async () => {
    const member = await createTestMember(context, fixture.business);

    expect((await createPhoto(member)).error.code).toBe('not-assigned');
  });

  test('rejects a change by anyone but the photo’s owner', async () => {
    await createPhoto(assignee);

    const {error} = await applyPhotoOp(owner, {payload: {caption: 'Changed'}});

    expect(error.code).toBe('not-found');
  });

  test('does not move a photo to another work order', async () => {
    await createPhoto(assignee);

    await applyPhotoOp(assignee, {
      payload: {workOrderId: 'other', caption: 'Trap'},
    });

    expect(await getTestRecord(context, 'photos', photoId)).toMatchObject({
      workOrderId: fixture.workOrder.id,
      caption: 'Trap',
    });
  });

  test('rejects a deletion of another member’s photo by crew', async () => {
    await createPhoto(owner);

    expect((await applyPhotoOp(assignee, {op: 'delete'})).error.code).toBe(
      'not-found',
    );
  });

  test('rejects a deletion by another business’s owner', async () => {
    const other = await createTestBusiness(context);
    await createPhoto(assignee);

    expect((await applyPhotoOp(other.owner, {op: 'delete'})).error.code).toBe(
      'not-found',
    );
  });

  test.each(['assignee', 'owner'])(
    'deletes the file when the %s deletes the assignee’s photo',
    async caller => {
      await createPhoto(assignee);
      await uploadPhoto(assignee);

      await applyPhotoOp(fixture[caller], {op: 'delete'});

      expect(await getFile(context.db, photoId)).toBeNull();
    },
  );

  test('keeps another member’s file that has the id of a deleted photo', async () => {
    const metadata = {id: photoId, purpose: 'photo', uploaderId: owner.id};
    await writeFile(context.db, metadata, jpeg);
    await createPhoto(assignee);

    await applyPhotoOp(assignee, {op: 'delete'});

    expect(await getFile(context.db, photoId)).toMatchObject(metadata);
  });
});
