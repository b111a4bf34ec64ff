import {FieldFrame} from '~components/common';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {useRecord} from '~hooks/store/useRecords';
import DocumentCard from './DocumentCard';

/** Renders nothing if `documentId` is absent or its draft was deleted. */
const RelatedDocument = ({label, kind, documentId}) => {
  const document = useRecord(DOCUMENT_KINDS[kind].table, documentId);

  return (
    document && (
      <FieldFrame label={label}>
        <DocumentCard kind={kind} document={document} />
      </FieldFrame>
    )
  );
};

export default RelatedDocument;
