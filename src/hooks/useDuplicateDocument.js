import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {buildDraft} from '~domain/documents/drafts';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {showToast} from '~utils/toast';
import {useBusiness} from './useBusiness';
import {useOpenDocument} from './useOpenDocument';
import {useRecordWriter} from './useRecordWriter';
import {useToday} from './useTime';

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
