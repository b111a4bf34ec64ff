import {AppError} from '~errors/AppError';
import {createMediaStore} from '~services/mediaStore';

/** The production client, plus `setFailing(true)` to reject every transfer. */
export function createFakeMediaStore(dependencies) {
  const mediaStore = createMediaStore(dependencies);
  let isFailing = false;

  const wrapTransfer = runTransfer => async input => {
    if (isFailing) {
      throw new AppError('media-unavailable', 'fake MediaStore is set to fail');
    }
    return runTransfer(input);
  };

  return {
    ...mediaStore,
    upload: wrapTransfer(mediaStore.upload),
    get: wrapTransfer(mediaStore.get),
    setFailing(value) {
      isFailing = value;
    },
  };
}
