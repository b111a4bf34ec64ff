import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import {useRef, useState} from 'react';
import ClientPickerField from '~components/clients/ClientPickerField';
import {
  Button,
  Columns,
  LabeledInput,
  Notice,
  Screen,
} from '~components/common';
import InvoiceOptions from '~components/invoices/InvoiceOptions';
import BillingConflictNotice from '~components/quotes/BillingConflictNotice';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {findExpiryIssue, findSendIssue} from '~domain/documents/validation';
import {useDocumentDraft} from '~hooks/documents/useDocumentDraft';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';
import {useSendFlow} from '../useSendFlow';
import DeadlineField from './DeadlineField';
import EditorHeader from './EditorHeader';
import LineItemList from './LineItemList';
import TotalsBand from './TotalsBand';
import {useNotesInput} from './useNotesInput';

/** Edits a draft quote or invoice, or the revision of a sent quote. */
const DocumentEditor = ({kind, documentId, clientId}) => {
  const navigation = useNavigation();
  const business = useBusiness();
  const today = useToday();
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const draft = useDocumentDraft({kind, documentId, clientId});
  const {document, isRevision, saveChanges} = draft;
  const client = useRecord('clients', document.clientId);
  const notesInput = useNotesInput(draft);
  const sendFlow = useSendFlow({
    kind,
    document,
    isRevision,
    // A revision is edited above its quote's detail screen.
    onSent: () => isRevision && navigation.isFocused() && navigation.goBack(),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const listRef = useRef(null);
  const notesRef = useRef(null);
  const isReadOnly = !business.subscriptionActive;

  const findIssue = () =>
    findSendIssue({...document, clientId: client?.id}, business) ??
    (kind === 'quote' ? findExpiryIssue(document, today) : null);
  const shownIssue = hasSubmitted ? findIssue() : null;
  const errors = shownIssue ? {[shownIssue.field]: shownIssue.message} : {};

  /** Runs `action` if the document can be issued, or scrolls to its error. */
  const submitDocument = action => {
    const issue = findIssue();
    setHasSubmitted(true);
    if (notesInput.error || issue?.field === 'lineItems') {
      listRef.current.scrollToEnd();
    } else if (issue) {
      listRef.current.scrollToTop();
    } else {
      requireSubscription(action);
    }
  };

  // The keyboard resizes the list, whose last field is the notes.
  const scrollToFocusedNotes = () => {
    if (notesRef.current?.isFocused()) {
      listRef.current.scrollToEnd();
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <EditorHeader
          kind={kind}
          draft={draft}
          onSubmit={submitDocument}
          onShareLink={sendFlow.shareLink}
        />
      }
      footerBand={<TotalsBand document={document} />}
      footer={
        <Columns>
          <Button
            variant="outline"
            icon={Eye}
            label="Preview"
            disabledReason={
              document.lineItems.length === 0 && 'Add a line first'
            }
            onPress={() =>
              navigation.navigate('DocumentPreview', {
                kind,
                documentId,
                isRevision,
              })
            }
          />
          <Button
            icon={Send}
            label="Send"
            isPending={sendFlow.isSharing}
            disabledReason={offlineReason}
            onPress={() => submitDocument(sendFlow.openSendSheet)}
          />
        </Columns>
      }>
      <LineItemList
        ref={listRef}
        draft={draft}
        error={errors.lineItems}
        fieldsAbove={
          <>
            {isReadOnly && (
              <Notice
                tone="orange"
                message="Your plan isn’t active, so this can’t be edited."
                action={{
                  label: 'See plan',
                  onPress: () => navigation.navigate('Paywall'),
                }}
              />
            )}

            <Columns>
              <ClientPickerField
                value={document.clientId}
                error={errors.clientId}
                isDisabled={isReadOnly || isRevision}
                onChange={value => saveChanges({clientId: value})}
              />
              <DeadlineField
                kind={kind}
                draft={draft}
                error={errors.validUntil}
                isDisabled={isReadOnly}
              />
            </Columns>
          </>
        }
        fieldsBelow={
          <>
            {document.quoteId && (
              <BillingConflictNotice
                invoice={document}
                onChange={saveChanges}
              />
            )}
            {kind === 'invoice' && (
              <InvoiceOptions invoice={document} onChange={saveChanges} />
            )}
            <LabeledInput
              ref={notesRef}
              label="Notes for the client"
              multiline
              readOnly={isReadOnly}
              {...notesInput}
            />
          </>
        }
        onLayout={scrollToFocusedNotes}
      />
      {sendFlow.sendSheet}
    </Screen>
  );
};

export default DocumentEditor;
