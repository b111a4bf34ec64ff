import {useDeferredValue, useState} from 'react';
import {EmptyListPrompt, FilteredList, Screen} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useCreateDocument} from '~hooks/documents/useCreateDocument';
import {useDocumentList} from '~hooks/documents/useDocumentList';
import DocumentCard from './DocumentCard';

/** The Quotes or Invoices screen. The route's `filter` param selects the chip. */
const DocumentList = ({kind, title, subtitle, emptyPrompt}) => {
  const createDocument = useCreateDocument();
  const [query, setQuery] = useState('');
  const {filters, hasDocuments} = useDocumentList(
    kind,
    useDeferredValue(query),
  );
  const openNewDraft = () => createDocument(kind);

  const header = (
    <TabScreenHeader
      title={title}
      subtitle={subtitle}
      createAction={{label: `New ${kind}`, onPress: openNewDraft}}
    />
  );

  if (!hasDocuments) {
    return (
      <Screen header={header}>
        <EmptyListPrompt
          {...emptyPrompt}
          action={{label: `Create your first ${kind}`, onPress: openNewDraft}}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FilteredList
        filters={filters}
        query={query}
        searchPlaceholder="Search client or number"
        noMatchPrompt={{
          title: `No ${kind}s match`,
          message: 'Try another status, name or number.',
        }}
        keyExtractor={entry => entry.document.id}
        renderItem={({item}) => (
          <DocumentCard kind={kind} document={item.document} />
        )}
        onChangeQuery={setQuery}
      />
    </Screen>
  );
};

export default DocumentList;
