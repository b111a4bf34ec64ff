import {useAdapters} from '~context/AdaptersContext';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {showToast} from '~utils/toast';

/**
 * Returns the async actions `{download, share}` for the file of an archive item
 * or an export. A PDF stays cached for offline use; a ZIP is too large to keep.
 */
export function useArchiveFile({kind, fileUrl, fileName}) {
  const {mediaStore, sharing} = useAdapters();
  const isPdf = kind === 'invoice_pdf';

  async function runWithFile(runAction) {
    const uri = await mediaStore.get(fileUrl);
    const contentType = isPdf ? 'application/pdf' : 'application/zip';
    try {
      return await runAction({uri, fileName, contentType});
    } finally {
      if (!isPdf) {
        await mediaStore.evict(fileUrl);
      }
    }
  }

  const download = useAsyncAction(async () => {
    if (await runWithFile(sharing.saveFile)) {
      showToast(isPdf ? 'PDF saved' : 'ZIP saved');
    }
  });
  const share = useAsyncAction(() => runWithFile(sharing.shareFile));

  return {download, share};
}
