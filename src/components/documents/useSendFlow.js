import {useState} from 'react';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useSendDocument} from '~hooks/documents/useSendDocument';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useRecord} from '~hooks/store/useRecords';
import SendSheet from './SendSheet';

/** The Send and Share link actions. The caller renders `sendSheet`. */
export function useSendFlow({kind, document, isRevision, onSent}) {
  const client = useRecord('clients', document.clientId);
  const requireSubscription = useSubscriptionGuard();
  const {sendEmail, shareLink} = useSendDocument({kind, document, isRevision});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const shareAction = useAsyncAction(async () => {
    await shareLink();
    onSent?.();
  });

  function handleSheetClosed(outcome) {
    setIsSheetOpen(false);
    if (outcome === 'sent') {
      onSent?.();
    } else if (outcome === 'link-requested') {
      shareAction.run();
    }
  }

  return {
    openSendSheet: () => requireSubscription(() => setIsSheetOpen(true)),
    shareLink: shareAction.run,
    isSharing: shareAction.isPending,
    sendSheet: isSheetOpen && client && (
      <SendSheet
        kind={kind}
        document={document}
        client={client}
        sendEmail={sendEmail}
        onClosed={handleSheetClosed}
      />
    ),
  };
}
