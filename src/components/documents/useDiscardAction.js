import Trash from 'lucide-react-native/icons/trash';
import {useConfirm} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useRecordWriter} from '~hooks/store/useRecordWriter';

const DRAFT_PROMPT = {
  title: 'Delete this draft?',
  message: 'Its lines and notes can’t be brought back.',
  confirmLabel: 'Delete draft',
};
const REVISION_PROMPT = {
  title: 'Discard this revision?',
  message: 'Your changes are lost. The client keeps the quote you sent.',
  confirmLabel: 'Discard revision',
};

/** Returns the menu action that deletes a draft, or a sent quote's `pendingRevision`. */
export function useDiscardAction({kind, document, onDiscarded}) {
  const {table} = DOCUMENT_KINDS[kind];
  const confirm = useConfirm();
  const requireSubscription = useSubscriptionGuard();
  const {deleteRecord, updateRecord} = useRecordWriter();
  const isDraft = document.status === 'draft';
  const prompt = isDraft ? DRAFT_PROMPT : REVISION_PROMPT;

  async function confirmDiscard() {
    if (!(await confirm({...prompt, isDestructive: true}))) {
      return;
    }
    if (isDraft) {
      deleteRecord(table, document.id);
    } else {
      updateRecord(table, document.id, {pendingRevision: null});
    }
    onDiscarded?.();
  }

  return {
    label: prompt.confirmLabel,
    icon: Trash,
    isDestructive: true,
    disabledReason:
      document.amountPaid > 0 && getErrorMessage({code: 'draft-has-payments'}),
    onPress: () => requireSubscription(confirmDiscard),
  };
}
