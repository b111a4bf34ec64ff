import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {buildDraft} from '~domain/documents/drafts';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useToday} from '~hooks/store/useTime';
import {showToast} from '~utils/toast';
import {useOpenDocument} from './useOpenDocument';

/** Returns a function that copies `document` to a new draft and opens it. */
export function useDuplicateDocument(kind, document) {
  const business = useBusiness();
  const today = useToday();
  const {createRecord} = useRecordWriter();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();

  return () =>
    requireSubscription(() => {
      const draft = buildDraft({kind, source: document, business, today});
      openDocument(kind, createRecord(DOCUMENT_KINDS[kind].table, draft));
      showToast('Copied to a new draft');
    });
}
