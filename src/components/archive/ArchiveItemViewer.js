import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Receipt from 'lucide-react-native/icons/receipt';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {
  Button,
  Columns,
  ErrorView,
  IconButton,
  LoadingView,
  Notice,
  Screen,
  ScreenHeader,
} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {useArchiveFile} from '~hooks/archive/useArchiveFile';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {ITEM_LABELS} from './itemLabels';

const ArchivedPdf = ({item, onRetry}) => {
  const {components} = useAdapters();
  const {uri, error} = useMediaUri(item.fileUrl);

  if (uri) {
    return <components.PdfView uri={uri} fileName={item.fileName} />;
  }
  return error ? (
    <ErrorView error={error} onRetry={onRetry} />
  ) : (
    <LoadingView />
  );
};

const ArchiveItemViewer = ({item}) => {
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const {download, share} = useArchiveFile(item);
  const [retryCount, setRetryCount] = useState(0);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={item.number}
          subtitle={item.clientName}
          actions={
            <IconButton
              icon={Receipt}
              variant="header"
              label="Open invoice"
              onPress={() => openDocument('invoice', item.invoiceId)}
            />
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {item.label && <Notice {...ITEM_LABELS[item.label]} />}
          <Columns>
            <Button
              variant="outline"
              icon={Share2}
              label="Share"
              isPending={share.isPending}
              onPress={share.run}
            />
            <Button
              icon={Download}
              label="Download"
              isPending={download.isPending}
              onPress={download.run}
            />
          </Columns>
        </>
      }>
      <ArchivedPdf
        key={retryCount}
        item={item}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  );
};

export default ArchiveItemViewer;
