import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useInPersonAction} from '~components/quotes/useInPersonAction';
import {useManualApproval} from '~components/quotes/useManualApproval';
import {joinDetails} from '~domain/text';
import {useDuplicateDocument} from '~hooks/documents/useDuplicateDocument';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import DocumentHeader from '../DocumentHeader';
import {useDiscardAction} from '../useDiscardAction';

/** `onSubmit(action)` runs an action that needs a complete document. */
const EditorHeader = ({kind, draft, onSubmit, onShareLink}) => {
  const {document, isRevision, isSaved} = draft;
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const duplicateDocument = useDuplicateDocument(kind, document);
  const approveQuote = useManualApproval();
  const inPersonAction = useInPersonAction(document);
  const discardAction = useDiscardAction({
    kind,
    document,
    onDiscarded: navigation.goBack,
  });

  const isDraftQuote = kind === 'quote' && !isRevision;
  const savedText = offlineReason ? 'Saved on this phone' : 'Saved';

  return (
    <DocumentHeader
      title={isRevision ? `Revise ${document.number}` : `New ${kind}`}
      subtitle={joinDetails(
        isRevision ? 'Not sent yet' : 'Draft',
        isSaved ? savedText : 'Saves as you go',
      )}
      menuActions={[
        {
          label: 'Share link',
          icon: Share2,
          description: `Issue the ${kind} and send it by text or another app`,
          disabledReason: offlineReason,
          onPress: () => onSubmit(onShareLink),
        },
        isDraftQuote && {
          ...inPersonAction,
          description: 'Hand the phone to your client to read and sign',
          onPress: () => onSubmit(inPersonAction.onPress),
        },
        isDraftQuote && {
          label: 'Mark approved',
          icon: CircleCheck,
          description: 'The client said yes without signing',
          onPress: () => onSubmit(() => approveQuote(document)),
        },
        isSaved && {label: 'Duplicate', icon: Copy, onPress: duplicateDocument},
        isSaved && discardAction,
      ]}
    />
  );
};

export default EditorHeader;
