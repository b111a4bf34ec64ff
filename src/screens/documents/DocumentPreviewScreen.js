import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import {
  Button,
  Columns,
  Notice,
  Screen,
  ScreenHeader,
} from '~components/common';
import {getDocumentTitle} from '~components/documents/describeDocument';
import DocumentHtmlPreview from '~components/documents/DocumentHtmlPreview';
import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import {useAdapters} from '~context/AdaptersContext';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useDocumentPdf} from '~hooks/documents/useDocumentPdf';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useRecord} from '~hooks/store/useRecords';
import {showToast} from '~utils/toast';

/** Shows the phone's own rendering at once, and the server's PDF when it arrives. */
const DocumentPreviewScreen = ({navigation, route}) => {
  const {kind, documentId, isRevision = false} = route.params;
  const {components, sharing} = useAdapters();
  const offlineReason = useOfflineReason();
  const document = useRecord(DOCUMENT_KINDS[kind].table, documentId);
  const {file, isPending, error, reload} = useDocumentPdf({
    kind,
    documentId,
    isRevision,
  });
  const {run: sharePdf} = useAsyncAction(() => sharing.shareFile(file));
  const {run: savePdf} = useAsyncAction(async () => {
    if (await sharing.saveFile(file)) {
      showToast('PDF saved');
    }
  });

  if (!document) {
    return <MissingRecordScreen title="Preview" />;
  }
  const buttonProps = file
    ? {}
    : {isDisabled: true, isPending, disabledReason: offlineReason};

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Preview"
          subtitle={getDocumentTitle(kind, document)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {error && !offlineReason && (
            <Notice
              tone="orange"
              title="The PDF didn’t load"
              message={getErrorMessage(error)}
              action={{label: 'Retry', onPress: reload}}
            />
          )}
          <Columns>
            <Button
              {...buttonProps}
              variant="outline"
              icon={Download}
              label="Save PDF"
              onPress={savePdf}
            />
            <Button
              {...buttonProps}
              icon={Share2}
              label="Share PDF"
              onPress={sharePdf}
            />
          </Columns>
        </>
      }>
      {file ? (
        <components.PdfView uri={file.uri} fileName={file.fileName} />
      ) : (
        <DocumentHtmlPreview
          kind={kind}
          document={
            isRevision ? {...document, ...document.pendingRevision} : document
          }
        />
      )}
    </Screen>
  );
};

export default DocumentPreviewScreen;
