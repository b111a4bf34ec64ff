import {useMemo} from 'react';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {
  DOCUMENT_FILTERS,
  filterDocumentEntries,
  listDocumentEntries,
  searchDocumentEntries,
} from '~domain/documents/listing';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

/** Returns the filters of `kind`, each with its `entries` that match `query`. */
export function useDocumentList(kind, query) {
  const documents = useRecords(DOCUMENT_KINDS[kind].table);
  const clients = useRecords('clients');
  const today = useToday();

  const entries = useMemo(
    () => listDocumentEntries({kind, documents, today}),
    [kind, documents, today],
  );
  const filters = useMemo(() => {
    const matches = searchDocumentEntries(entries, {query, clients});
    return DOCUMENT_FILTERS[kind].map(filter => ({
      ...filter,
      entries: filterDocumentEntries(matches, filter),
    }));
  }, [kind, entries, query, clients]);

  return {filters, hasDocuments: documents.length > 0};
}
