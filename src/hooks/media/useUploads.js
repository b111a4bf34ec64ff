import {useDispatch, useSelector} from 'react-redux';
import {reportError} from '~errors/reportError';
import {selectFailedUploads, selectUpload} from '~redux/selectors/uploads';
import {
  discardUpload,
  enqueueUpload,
  retryUpload,
} from '~redux/uploads/uploadQueue';

export function useUploadActions() {
  const dispatch = useDispatch();
  return {
    enqueueUpload: request => dispatch(enqueueUpload(request)),
    retryUpload: upload => dispatch(retryUpload(upload)),
    discardUpload: upload => dispatch(discardUpload(upload)).catch(reportError),
  };
}

/** Returns the record's entry in this phone's upload queue, or null. */
export function useUpload(recordId) {
  return useSelector(state => selectUpload(state, recordId));
}

export function useFailedUploads() {
  return useSelector(selectFailedUploads);
}
