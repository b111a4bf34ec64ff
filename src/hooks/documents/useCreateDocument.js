import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {createId} from '~utils/createId';
import {useOpenDocument} from './useOpenDocument';

/**
 * Returns `createDocument(kind, {clientId})`, which opens the editor. The
 * record is created by the first edit.
 */
export function useCreateDocument() {
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();

  return function createDocument(kind, {clientId = null} = {}) {
    requireSubscription(() =>
      openDocument(kind, createId(), {newDraft: {clientId}}),
    );
  };
}
