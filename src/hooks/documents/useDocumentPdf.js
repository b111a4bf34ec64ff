import {useEffect} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {useOperation} from '~hooks/requests/useOperation';
import {useRemoteValue} from '~hooks/requests/useRemoteValue';

const PREVIEW_DIRECTORY = 'previews';

/**
 * Fetches the server's PDF once the phone is online. Returns `{file, isPending,
 * error, reload}`. The file is deleted on unmount.
 */
export function useDocumentPdf({kind, documentId, isRevision}) {
  const {fileStore} = useAdapters();
  const previewPdf = useOperation('previewDocumentPdf', {afterReplay: true});

  const {value: file, ...request} = useRemoteValue(async () => {
    const {fileName, base64} = await previewPdf({
      kind,
      documentId,
      isRevision,
    });
    const path = `${PREVIEW_DIRECTORY}/${documentId}.pdf`;
    await fileStore.writeFile({path, data: base64, encoding: 'base64'});
    const uri = await fileStore.getFileUri(path);
    return {uri, fileName, contentType: 'application/pdf'};
  });
  useEffect(
    () => () => {
      fileStore.deletePath(PREVIEW_DIRECTORY).catch(reportError);
    },
    [fileStore],
  );

  return {file, ...request};
}
