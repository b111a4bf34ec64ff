import {useState} from 'react';
import {buildDocumentView} from '~domain/documents/buildDocumentView';
import {getPrintedBusiness} from '~domain/documents/snapshot';
import {getApprovedContent} from '~domain/quotes/approvedContent';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useGetNow, useToday} from '~hooks/store/useTime';

function captureQuote({quote, business, client, today}) {
  const logo = getPrintedBusiness(quote, business).logoUrl;
  const view = buildDocumentView({
    kind: 'quote',
    document: quote,
    business,
    client,
    today,
    logo,
  });
  return {
    view,
    signedFields: {
      ...getApprovedContent(quote, business),
      termsText: view.terms,
    },
  };
}

/**
 * Returns the quote's `view` as of the first render, and `approveQuote`, which
 * queues a signature for that version, whatever another phone changes meanwhile.
 */
export function useInPersonApproval(quoteId) {
  const business = useBusiness();
  const today = useToday();
  const getNow = useGetNow();
  const {updateRecord} = useRecordWriter();
  const quote = useRecord('quotes', quoteId);
  const client = useRecord('clients', quote?.clientId);
  const [{view, signedFields}] = useState(() =>
    captureQuote({quote, business, client, today}),
  );
  const clientEmail = useRecord('clients', signedFields.clientId)?.email;

  function approveQuote({approvedName, signature}) {
    updateRecord('quotes', quoteId, {
      ...signedFields,
      status: 'approved',
      approvalMethod: 'in_person',
      approvedAt: getNow(),
      approvedName,
      signature,
      deletedAt: null,
    });
  }

  return {view, clientEmail, approveQuote};
}
