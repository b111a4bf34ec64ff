import ArchiveItemViewer from '~components/archive/ArchiveItemViewer';
import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import {useRecord} from '~hooks/store/useRecords';

const ArchiveItemScreen = ({route}) => {
  const item = useRecord('archiveItems', route.params.itemId);

  return item ? (
    <ArchiveItemViewer key={item.fileUrl} item={item} />
  ) : (
    <MissingRecordScreen title="Archive" />
  );
};

export default ArchiveItemScreen;
