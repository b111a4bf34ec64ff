import {MAX_PHOTO_COUNT} from '../../domain/limits.js';
import {idSchema} from '../../domain/schemas/fields.js';
import {getFile} from '../files/fileStorage.js';
import {authorizeCaller} from '../operations/authorizeCaller.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {requireSubmittableWorkOrder} from '../workOrders/requireWorkOrder.js';

/** An owner can delete a photo whose upload is still queued on another phone. */
async function assertPhotoNotDeleted(db, photoId) {
  const snapshot = await db.doc(`photos/${photoId}`).get();
  if (snapshot.get('deletedAt')) {
    throw new OperationError('not-found', `photoId ${photoId} is deleted`);
  }
}

/** A repeated upload adds no file, so it passes at the limit. */
async function assertBelowPhotoLimit(db, {workOrderId, fileId}) {
  const snapshot = await db
    .collection('files')
    .where('workOrderId', '==', workOrderId)
    .where('purpose', '==', 'photo')
    .count()
    .get();
  if (
    snapshot.data().count >= MAX_PHOTO_COUNT &&
    !(await getFile(db, fileId))
  ) {
    throw new OperationError(
      'photo-limit',
      `workOrderId ${workOrderId} has ${MAX_PHOTO_COUNT} photos`,
    );
  }
}

export async function authorizePhotoUpload(context, user, params) {
  const {db} = context;
  const {member} = await authorizeCaller(context, user, {
    access: 'member',
    requiresSubscription: true,
  });
  const workOrderId = parseInput(idSchema, params.workOrderId);
  requireSubmittableWorkOrder(
    {...context, member},
    await db.doc(`workOrders/${workOrderId}`).get(),
  );
  await assertPhotoNotDeleted(db, params.fileId);
  await assertBelowPhotoLimit(db, {workOrderId, fileId: params.fileId});
  return {businessId: member.businessId, scope: 'workOrder', workOrderId};
}
