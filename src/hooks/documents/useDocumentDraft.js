import {useState} from 'react';
import {buildDraft, getDocumentContent} from '~domain/documents/drafts';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {findLimitIssue} from '~domain/documents/validation';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useToday} from '~hooks/store/useTime';

/**
 * The editor's state. `document` is a draft, a new draft for `clientId` that the
 * first save creates, or a sent quote with its `pendingRevision` applied.
 */
export function useDocumentDraft({kind, documentId, clientId}) {
  const {table} = DOCUMENT_KINDS[kind];
  const business = useBusiness();
  const today = useToday();
  const {createRecord, updateRecord} = useRecordWriter();
  const record = useRecord(table, documentId);
  const [newDraft] = useState(() =>
    buildDraft({kind, source: {clientId}, business, today}),
  );

  const isRevision = record !== null && record.status !== 'draft';
  const document = record
    ? {...record, ...record.pendingRevision}
    : {...newDraft, id: documentId};

  /** Queues `changes` and returns null, or returns the limit that they exceed. */
  function saveChanges(changes) {
    const changedDocument = {...document, ...changes};
    const issue = findLimitIssue(changedDocument, business);
    if (issue) {
      return issue;
    }
    const totals =
      changes.lineItems && calculateDocumentTotals(changedDocument, business);
    if (isRevision) {
      updateRecord(table, documentId, {
        pendingRevision: getDocumentContent({
          kind,
          document: changedDocument,
          business,
        }),
      });
    } else if (record) {
      updateRecord(table, documentId, {...changes, ...totals});
    } else {
      createRecord(table, {...newDraft, ...changes, ...totals}, documentId);
    }
    return null;
  }

  const isSaved = Boolean(isRevision ? record.pendingRevision : record);
  return {document, isRevision, isSaved, saveChanges};
}
