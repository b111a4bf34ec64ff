import {waitFor} from '@testing-library/react-native';
import {describeSyncOp} from '~components/sync/describeSyncOp';
import {getErrorMessage} from '~errors/getErrorMessage';
import {
  selectFailedUploads,
  selectPendingChangeCount,
} from '~redux/selectors/uploads';
import {createRecord} from '~redux/sync/enqueue';
import {discardUpload, enqueueUpload} from '~redux/uploads/uploadQueue';
import {
  launchSession,
  launchSessionAs,
  relaunchSession,
} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {createSentInvoice} from '~support/invoices';
import {createApprovedQuote} from '~support/quotes';
import {applySyncOpAs, listTestRecords, runOperationAs} from '~support/server';
import {
  buildTestSignOff,
  createPickedImage,
  createTestJpeg,
  createTestWorkOrder,
  createWorkOrderFixture,
  editTestWorkOrder,
  reloadWorkOrder,
  TEST_JOB_FIELDS,
} from '~support/workOrders';

let fixture, workOrderId, session, jpeg;

beforeEach(async () => {
  jpeg = await createTestJpeg();
  fixture = await createWorkOrderFixture(server);
  workOrderId = fixture.workOrder.id;
  session = await launchSessionAs(fixture.assignee);
});

const applyOwnerEdit = payload =>
  editTestWorkOrder(fixture, fixture.owner, payload);
const setNetworkMode = mode => session.device.network.setMode(mode);
const listServerPhotos = () =>
  listTestRecords(server, 'photos', fixture.business.id);

function addPhoto(bytes = jpeg) {
  return session.dispatch(
    enqueueUpload({
      image: createPickedImage(session.device, bytes),
      purpose: 'photo',
      workOrderId,
      fields: {workOrderId, caption: '', takenAt: 1},
    }),
  );
}

async function queueSignOff() {
  const signOff = await buildTestSignOff(fixture);
  session.updateRecord('workOrders', workOrderId, signOff);
}

function waitForSync() {
  setNetworkMode('online');
  return waitFor(() =>
    expect(selectPendingChangeCount(session.getState())).toBe(0),
  );
}

describe('concurrent edits', () => {
  beforeEach(() => setNetworkMode('offline'));

  test('keeps an offline sign-off and a later reschedule', async () => {
    await queueSignOff();
    await applyOwnerEdit({start: 1000, end: 2000});

    await waitForSync();

    expect(session.getRecord('workOrders', workOrderId)).toMatchObject({
      status: 'completed',
      signerName: 'Grace Lin',
      start: 1000,
      end: 2000,
    });
  });

  test('keeps two members’ changes to different checklist items', async () => {
    session.updateRecord('workOrders', workOrderId, {
      checklistChanges: [{id: 'item-1', done: true}],
    });
    await applyOwnerEdit({checklistChanges: [{id: 'item-2', done: true}]});

    await waitForSync();

    expect((await reloadWorkOrder(fixture)).checklist).toMatchObject([
      {done: true},
      {done: true},
    ]);
  });

  test('delivers the photo and sign-off of a reassigned work order', async () => {
    await addPhoto();
    await queueSignOff();
    await applyOwnerEdit({assigneeIds: []});

    await waitForSync();

    expect(session.getRejectedOps()).toEqual([]);
    expect((await reloadWorkOrder(fixture)).status).toBe('completed');
    expect(await listServerPhotos()).toMatchObject([{uploadState: 'uploaded'}]);
  });

  test('delivers the checklist change and note of a reassigned work order', async () => {
    session.updateRecord('workOrders', workOrderId, {
      checklistChanges: [{id: 'item-1', done: true}],
      newNote: {id: 'note-1', text: 'Valve seized'},
    });
    await applyOwnerEdit({assigneeIds: []});

    await waitForSync();

    expect(await reloadWorkOrder(fixture)).toMatchObject({
      checklist: [{done: true}, {done: false}],
      notes: [{text: 'Valve seized'}],
    });
  });

  test('keeps a superseded checklist change as a rejected op', async () => {
    session.updateRecord('workOrders', workOrderId, {
      checklistChanges: [{id: 'item-1', done: true}],
    });
    await applyOwnerEdit({
      checklistChanges: [{id: 'item-1', done: false}],
      updatedAt: server.clock.now() + 1000,
    });

    await waitForSync();

    const [rejectedOp] = session.getRejectedOps();
    expect(getErrorMessage(rejectedOp.error)).toContain('this job’s checklist');
    expect(
      describeSyncOp(rejectedOp, fixture.workOrder, fixture.business).lines,
    ).toEqual(['Task ticked · Remove old trap and lines']);
  });

  test('fails the upload of a photo that the owner deleted, without a rejected op', async () => {
    session.adapters.mediaStore.setFailing(true);
    await addPhoto();
    setNetworkMode('online');
    await session.waitForEmptyQueue();
    const [{id: recordId}] = await listServerPhotos();
    await applySyncOpAs(server, fixture.owner, {
      table: 'photos',
      recordId,
      op: 'delete',
    });
    await waitFor(() => expect(session.getRecords('photos')).toEqual([]));

    session.adapters.mediaStore.setFailing(false);
    await waitForSync();

    expect(selectFailedUploads(session.getState())).toMatchObject([
      {error: {code: 'not-found'}},
    ]);
    expect(session.getRejectedOps()).toEqual([]);
  });
});

describe('a crew phone’s pull', () => {
  test('removes a work order and its photos that were unassigned while the app was closed', async () => {
    await addPhoto();
    await waitForSync();
    await session.kill();
    await applyOwnerEdit({assigneeIds: []});

    session = await launchSession(session.device);

    await waitFor(() => expect(session.getRecords('workOrders')).toEqual([]));
    expect(session.getRecords('photos')).toEqual([]);
  });

  test('deletes the cached photo of an unassigned work order', async () => {
    await addPhoto();
    await waitForSync();
    const [{url}] = await listServerPhotos();
    const uri = await session.adapters.mediaStore.get(url);

    await applyOwnerEdit({assigneeIds: []});

    await waitFor(() =>
      expect(() => session.device.fileStore.readBytes(uri)).toThrow(
        'does not exist',
      ),
    );
  });

  test('stores no amount and no other member’s work order', async () => {
    await createSentInvoice(fixture);
    await createTestWorkOrder(server, fixture.business, {title: 'Panel swap'});
    await runOperationAs(server, fixture.owner, 'convertQuoteToWorkOrder', {
      ...fixture.workOrder,
      title: 'Quoted job',
      quoteId: (await createApprovedQuote(fixture)).id,
    });
    const readStorage = () =>
      [...session.device.storage.values.values()].join();

    await waitFor(() => expect(readStorage()).toContain('Quoted job'));

    expect(readStorage()).not.toMatch(
      /unitPrice|total"|"amount|:2[02]000\b|Panel swap/,
    );
  });
});

describe('the upload queue', () => {
  test('retries after a MediaStore failure', async () => {
    const {mediaStore} = session.adapters;
    const upload = jest.spyOn(mediaStore, 'upload');
    mediaStore.setFailing(true);
    await addPhoto();
    await waitFor(() => expect(upload).toHaveBeenCalled());

    mediaStore.setFailing(false);
    await waitForSync();

    expect(await listServerPhotos()).toMatchObject([{uploadState: 'uploaded'}]);
  });

  test('does not delay a sign-off behind a failing upload', async () => {
    session.adapters.mediaStore.setFailing(true);
    await addPhoto();
    await queueSignOff();

    await session.waitForEmptyQueue();

    expect((await reloadWorkOrder(fixture)).status).toBe('completed');
    expect(selectPendingChangeCount(session.getState())).toBe(1);
  });

  test('resumes after a relaunch', async () => {
    session.adapters.mediaStore.setFailing(true);
    await addPhoto();
    await session.waitForEmptyQueue();

    session = await relaunchSession(session);
    await waitForSync();

    expect(await listServerPhotos()).toMatchObject([{uploadState: 'uploaded'}]);
  });

  test('uploads to a work order that was created offline', async () => {
    session = await launchSessionAs(fixture.owner);
    setNetworkMode('offline');
    workOrderId = session.dispatch(
      createRecord('workOrders', {...TEST_JOB_FIELDS, start: 1000, end: 2000}),
    );
    await addPhoto();

    await waitForSync();

    expect(await listServerPhotos()).toMatchObject([
      {workOrderId, uploadState: 'uploaded'},
    ]);
  });

  test('marks a non-image file as failed, and uploads the next', async () => {
    await addPhoto(Buffer.from('%PDF-1.7'));
    await addPhoto();

    await waitForSync();

    const photos = await listServerPhotos();
    expect(photos.map(photo => photo.uploadState).sort()).toEqual([
      'failed',
      'uploaded',
    ]);
  });

  test('deletes the record and the local file of a discarded upload', async () => {
    await addPhoto(Buffer.from('%PDF-1.7'));
    await waitForSync();
    const [upload] = selectFailedUploads(session.getState());

    await session.dispatch(discardUpload(upload));
    await waitForSync();

    expect(session.getRecords('photos')).toEqual([]);
    expect(await session.device.fileStore.getFileUri(upload.path)).toBeNull();
  });
});
