import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import DocumentEditor from '~components/documents/editor/DocumentEditor';
import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {isQuoteApproved} from '~domain/quotes/status';
import {useRecord} from '~hooks/store/useRecords';

/**
 * Shows the editor until the document is issued, then `renderDetail(document)`.
 * The route param `newDraft` starts a draft, and `isRevision` revises a quote.
 */
const DocumentScreen = ({kind, documentId, renderDetail}) => {
  const {table, label} = DOCUMENT_KINDS[kind];
  const navigation = useNavigation();
  const {newDraft, isRevision} = useRoute().params;
  const document = useRecord(table, documentId);
  const isNewDraftSaved = Boolean(newDraft && document);

  // From the first save on, a missing record means that it was deleted.
  useEffect(() => {
    if (isNewDraftSaved) {
      navigation.setParams({newDraft: null});
    }
  }, [isNewDraftSaved, navigation]);

  if (!document && !newDraft) {
    return <MissingRecordScreen title={label} />;
  }
  const isEditable =
    !document ||
    document.status === 'draft' ||
    (isRevision && !isQuoteApproved(document));

  return isEditable ? (
    <DocumentEditor
      kind={kind}
      documentId={documentId}
      clientId={newDraft?.clientId}
    />
  ) : (
    renderDetail(document)
  );
};

export default DocumentScreen;
