import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {MAX_CSV_BYTES} from '~domain/limits';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {previewImport, runImport} from '~redux/csv/importCsv';

/** Returns the async action `pickFile`, and the `preview` of the picked file or null. */
export function useImportPreview(table) {
  const dispatch = useDispatch();
  const {documentPicker} = useAdapters();
  const [preview, setPreview] = useState(null);

  const pickFile = useAsyncAction(
    async () => {
      const file = await documentPicker.pickTextFile({maxBytes: MAX_CSV_BYTES});
      if (file) {
        setPreview(null);
        const filePreview = await dispatch(previewImport(table, file.text));
        setPreview({...filePreview, fileName: file.name});
      }
    },
    {onError: null},
  );

  return {pickFile, preview};
}

/**
 * Returns the async action that imports `preview`, with its `importedCount`.
 * Unmounting stops it after the current batch.
 */
export function useImportRun(preview, onCompleted) {
  const dispatch = useDispatch();
  const totalCount = preview.newRows.length;
  const [remainingCount, setRemainingCount] = useState(totalCount);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(
    async () => {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      await dispatch(
        runImport(preview, {signal, onProgress: setRemainingCount}),
      );
      if (!signal.aborted) {
        onCompleted();
      }
    },
    {onError: null},
  );

  return {...action, importedCount: Math.max(totalCount - remainingCount, 0)};
}
