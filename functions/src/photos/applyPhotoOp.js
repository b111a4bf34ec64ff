import {photoSchema} from '../../domain/schemas/photo.js';
import {isCreateOp} from '../../domain/sync/syncOps.js';
import {
  canDeletePhoto,
  canReadWorkOrder,
} from '../../domain/workOrders/access.js';
import {deleteFile, getFile} from '../files/fileStorage.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {applyContentOp} from '../sync/applyContentOp.js';
import {requireSubmittableWorkOrder} from '../workOrders/requireWorkOrder.js';

const IMMUTABLE_FIELDS = {workOrderId: true, takenAt: true};

/**
 * Returns the stored photo, including a tombstone, if the caller may apply `op`.
 * Only the member who took a photo edits it.
 */
async function requireWritablePhoto({db, member}, {recordId, op}) {
  const photo = (await db.doc(`photos/${recordId}`).get()).data();
  const isWritable =
    photo?.businessId === member.businessId &&
    (op === 'delete'
      ? canDeletePhoto(member, photo)
      : photo.ownerId === member.id);
  if (!isWritable) {
    throw new OperationError(
      'not-found',
      `photoId ${recordId} does not exist for op ${op} by uid ${member.id}`,
    );
  }
  return photo;
}

/** A phone chooses `photoId`, so it can be the id of any other file. */
async function deletePhotoFile(db, photoId, {ownerId}) {
  const file = await getFile(db, photoId);
  if (file?.purpose === 'photo' && file.uploaderId === ownerId) {
    await deleteFile(db, photoId);
  }
}

/** Handles what the rules do not: a deletion, and a former assignee's photo. */
export async function applyPhotoOp(context, syncOp) {
  const {db, member} = context;
  const {recordId, payload} = syncOp;
  const isNew =
    isCreateOp(syncOp) && !(await db.doc(`photos/${recordId}`).get()).exists;
  const photo = isNew ? payload : await requireWritablePhoto(context, syncOp);
  const initialFields = parseInput(photoSchema.pick(IMMUTABLE_FIELDS), photo);
  const workOrder = requireSubmittableWorkOrder(
    context,
    await db.doc(`workOrders/${initialFields.workOrderId}`).get(),
  );

  // A former assignee's phone no longer has the version that it must postdate.
  const updatedAt =
    payload.uploadState === 'uploaded'
      ? Math.max(payload.updatedAt, photo.updatedAt)
      : payload.updatedAt;
  const changedRefs = await applyContentOp(
    context,
    {...syncOp, payload: {...payload, updatedAt}},
    {schema: photoSchema.omit(IMMUTABLE_FIELDS), initialFields},
  );
  if (syncOp.op === 'delete') {
    await deletePhotoFile(db, recordId, photo);
  }
  return canReadWorkOrder(member, workOrder) ? changedRefs : [];
}
