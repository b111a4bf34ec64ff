import {AppError} from '~errors/AppError';
import {selectReadyUploads, selectUpload} from '../selectors/uploads';
import {createRetryLoop} from '../sync/createRetryLoop';
import {completeUpload, failUpload} from './uploadQueue';

/** Any other error leaves the upload pending, to be retried without a limit. */
const PERMANENT_ERROR_CODES = [
  'file-too-large',
  'invalid-image',
  'not-assigned',
  'not-found',
  'photo-limit',
];

/** Uploads the queued images one at a time, unless `getPauseReason()` has a value. */
export function startUploads({store, adapters}, getPauseReason) {
  const {connectivity, fileStore, mediaStore} = adapters;
  const listReadyUploads = () => selectReadyUploads(store.getState());
  const isQueued = ({id}) => Boolean(selectUpload(store.getState(), id));
  let isStopped = false;

  async function sendFile({id, path, contentType, purpose, workOrderId}) {
    const uri = await fileStore.getFileUri(path);
    if (!uri) {
      throw new AppError('not-found', `path ${path} does not exist`);
    }
    return mediaStore.upload({id, uri, contentType, purpose, workOrderId});
  }

  async function runUpload(upload) {
    const resultAction = await sendFile(upload).then(
      url => completeUpload(upload, url),
      error => {
        if (!PERMANENT_ERROR_CODES.includes(error.code)) {
          throw error;
        }
        return failUpload(upload, error);
      },
    );
    // During the transfer the store can close, or the user discard the upload.
    if (!isStopped && isQueued(upload)) {
      await store.dispatch(resultAction);
    }
  }

  // An error is thrown after the loop, so that one upload cannot block the rest.
  const loop = createRetryLoop(async () => {
    const errors = [];
    for (const upload of listReadyUploads()) {
      if (!getPauseReason() && isQueued(upload)) {
        await runUpload(upload).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    scheduleUploads();
  });

  function scheduleUploads() {
    if (!getPauseReason() && listReadyUploads().length > 0) {
      loop.schedule(0);
    }
  }

  const stopFunctions = [
    loop.stop,
    store.subscribe(scheduleUploads),
    connectivity.subscribe(() => loop.reschedule(0)),
  ];
  scheduleUploads();

  return function stopUploads() {
    isStopped = true;
    stopFunctions.forEach(stop => stop());
  };
}
