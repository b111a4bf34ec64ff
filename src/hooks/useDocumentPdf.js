import {useEffect, useEffectEvent, useState} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {useAsyncAction} from './useAsyncAction';
import {useIsOnline} from './useIsOnline';
import {useOperation} from './useOperation';

const PREVIEW_DIRECTORY = 'previews';

/**
 * Fetches the server's PDF once the phone is online. Returns `{file, isPending,
 * error, retry}`. The file is deleted on unmount.
 */
export function useDocumentPdf({kind, documentId, isRevision}) {
  const {fileStore} = useAdapters();
  const isOnline = useIsOnline();
  const previewPdf = useOperation('previewDocumentPdf', {afterReplay: true});
  const [file, setFile] = useState(null);

  const {run, isPending, error} = useAsyncAction(
    async () => {
      const {fileName, base64} = await previewPdf({
        kind,
        documentId,
        isRevision,
      });
      const path = `${PREVIEW_DIRECTORY}/${documentId}.pdf`;
      await fileStore.writeFile({path, data: base64, encoding: 'base64'});
      const uri = await fileStore.getFileUri(path);
      setFile({uri, fileName, contentType: 'application/pdf'});
    },
    {onError: null},
  );

  const fetchMissingFile = useEffectEvent(() => {
    if (isOnline && !file) {
      run();
    }
  });
  useEffect(() => fetchMissingFile(), [isOnline]);
  useEffect(
    () => () => {
      fileStore.deletePath(PREVIEW_DIRECTORY).catch(reportError);
    },
    [fileStore],
  );

  return {file, isPending, error, retry: run};
}
