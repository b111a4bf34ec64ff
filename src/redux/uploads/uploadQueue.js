import {MAX_IMAGE_BYTES} from '~domain/limits';
import {AppError} from '~errors/AppError';
import {createId} from '~utils/createId';
import {
  uploadEnqueued,
  uploadErrorChanged,
  uploadRemoved,
} from '../reducers/uploadsSlice';
import {selectRecord, selectStoredRecord} from '../selectors/records';
import {selectHasStorageError} from '../selectors/sync';
import {createRecord, deleteRecord, updateRecord} from '../sync/enqueue';

/**
 * The `purpose` of an upload → the `table` of its record, and a function from
 * `{uploadState, url}` to the fields that the record stores.
 */
const UPLOAD_TARGETS = {
  message: {table: 'messages', getFields: ({url}) => ({photoUrl: url})},
  photo: {table: 'photos', getFields: progress => progress},
};

const PENDING_PROGRESS = {uploadState: 'pending', url: null};

export function getUploadDirectory(uid) {
  return `uploads/${uid}`;
}

function saveProgress({id, purpose}, progress) {
  const {table, getFields} = UPLOAD_TARGETS[purpose];
  return updateRecord(table, id, getFields(progress));
}

function removeUpload({id, path}) {
  return async (dispatch, getState, {adapters, flushStore}) => {
    dispatch(uploadRemoved({id}));
    await flushStore();
    // After a failed write the stored queue still refers to the file.
    if (!selectHasStorageError(getState())) {
      await adapters.fileStore.deletePath(path);
    }
  };
}

/**
 * Creates a record with `fields` and queues the upload of a picked `image`. The
 * picker's file is temporary, so it is copied first.
 */
export function enqueueUpload({
  id = createId(),
  image,
  purpose,
  workOrderId,
  fields,
}) {
  return async (dispatch, _getState, {adapters, member}) => {
    const {uri, contentType, byteLength} = image;
    if (byteLength > MAX_IMAGE_BYTES) {
      throw new AppError(
        'file-too-large',
        `byteLength ${byteLength} exceeds ${MAX_IMAGE_BYTES}`,
        {maxBytes: MAX_IMAGE_BYTES},
      );
    }
    const path = `${getUploadDirectory(member.id)}/${id}`;
    await adapters.fileStore.importFile({uri, path});

    const {table, getFields} = UPLOAD_TARGETS[purpose];
    dispatch(uploadEnqueued({id, path, contentType, purpose, workOrderId}));
    dispatch(
      createRecord(table, {...fields, ...getFields(PENDING_PROGRESS)}, id),
    );
  };
}

export function completeUpload(upload, url) {
  return dispatch => {
    dispatch(saveProgress(upload, {uploadState: 'uploaded', url}));
    return dispatch(removeUpload(upload));
  };
}

export function failUpload(upload, {code, details}) {
  return (dispatch, getState) => {
    dispatch(uploadErrorChanged({id: upload.id, error: {code, details}}));
    const {table} = UPLOAD_TARGETS[upload.purpose];
    const record = selectStoredRecord(getState(), table, upload.id);
    // The server would refuse the record's op for the same reason.
    if (code !== 'not-assigned' && !record?.deletedAt) {
      dispatch(saveProgress(upload, {uploadState: 'failed', url: null}));
    }
  };
}

export function retryUpload({id}) {
  return uploadErrorChanged({id, error: null});
}

/** Deletes the local image and its record. */
export function discardUpload(upload) {
  return (dispatch, getState) => {
    const {table} = UPLOAD_TARGETS[upload.purpose];
    if (selectRecord(getState(), table, upload.id)) {
      dispatch(deleteRecord(table, upload.id));
    }
    return dispatch(removeUpload(upload));
  };
}
