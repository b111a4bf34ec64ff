import {useRef} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {getDocumentContent} from '~domain/documents/drafts';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {createId} from '~utils/createId';
import {usePublicUrl} from './usePublicUrl';

const SEND_OPERATIONS = {
  quote: {name: 'sendQuote', idField: 'quoteId'},
  invoice: {name: 'sendInvoice', idField: 'invoiceId'},
};

/**
 * Returns `{sendEmail, shareLink}`. Both issue a draft or a revision. The link
 * of an issued document is shared without a request.
 */
export function useSendDocument({kind, document, isRevision}) {
  const {name, idField} = SEND_OPERATIONS[kind];
  const {sharing} = useAdapters();
  const business = useBusiness();
  const publicUrl = usePublicUrl(kind, document);
  const runSend = useOperation(name, {afterReplay: true});
  const pendingEmailRef = useRef(null);

  function sendDocument(delivery, requestId) {
    return runSend({
      [idField]: document.id,
      requestId,
      delivery,
      expectedContent: getDocumentContent({kind, document, business}),
    });
  }

  /** A retry to the same `recipient` repeats `requestId`, so it sends one email. */
  async function sendEmail(recipient) {
    if (pendingEmailRef.current?.recipient !== recipient) {
      pendingEmailRef.current = {recipient, requestId: createId()};
    }
    const result = await sendDocument(
      'email',
      pendingEmailRef.current.requestId,
    );
    pendingEmailRef.current = null;
    return result;
  }

  async function shareLink() {
    const issued =
      publicUrl && !isRevision
        ? {number: document.number, publicUrl}
        : await sendDocument('link', createId());
    const title = `${DOCUMENT_KINDS[kind].label} ${issued.number} from ${business.name}`;
    await sharing.shareLink({title, message: title, url: issued.publicUrl});
  }

  return {sendEmail, shareLink};
}
