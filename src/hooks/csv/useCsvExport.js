import {useDispatch} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {createTableCsv} from '~redux/csv/exportCsv';
import {yieldToEventLoop} from '~utils/mapInChunks';
import {showToast} from '~utils/toast';

/** Returns the async actions `{save, share}`. Neither needs a connection or a plan. */
export function useCsvExport({table, title}) {
  const dispatch = useDispatch();
  const {fileStore, sharing} = useAdapters();
  const business = useBusiness();
  const today = useToday();

  async function exportFile(deliverFile) {
    await yieldToEventLoop();
    const path = `exports/${table}.csv`;
    const data = dispatch(createTableCsv(table, {business, today}));
    const uri = await fileStore.writeFile({path, data, encoding: 'utf8'});
    try {
      return await deliverFile({
        uri,
        fileName: `${title} ${today}.csv`,
        contentType: 'text/csv',
      });
    } finally {
      await fileStore.deletePath(path);
    }
  }

  const save = useAsyncAction(async () => {
    if (await exportFile(sharing.saveFile)) {
      showToast('File saved');
    }
  });
  const share = useAsyncAction(() => exportFile(sharing.shareFile));

  return {save, share};
}
