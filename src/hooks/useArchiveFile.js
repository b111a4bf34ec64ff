import {useAdapters} from '~context/AdaptersContext';
import {showToast} from '~utils/toast';
import {useAsyncAction} from './useAsyncAction';

/**
 * Returns the async actions `{download, share}` for the file of an archive item
 * or an export. Both work offline once the file is cached.
 */
export function useArchiveFile({kind, fileUrl, fileName}) {
  const {mediaStore, sharing} = useAdapters();
  const isPdf = kind === 'invoice_pdf';

  async function loadFile() {
    return {
      uri: await mediaStore.get(fileUrl),
      fileName,
      contentType: isPdf ? 'application/pdf' : 'application/zip',
    };
  }

  const download = useAsyncAction(async () => {
    if (await sharing.saveFile(await loadFile())) {
      showToast(isPdf ? 'PDF saved' : 'ZIP saved');
    }
  });
  const share = useAsyncAction(async () => sharing.shareFile(await loadFile()));

  return {download, share};
}
