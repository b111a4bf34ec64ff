import {useNavigation, useRoute} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
import {
  EmptyListPrompt,
  FilterChips,
  List,
  Screen,
  SearchInput,
} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useCreateDocument} from '~hooks/useCreateDocument';
import {useDocumentList} from '~hooks/useDocumentList';
import DocumentCard from './DocumentCard';

/** The Quotes or Invoices screen. The route's `filter` param selects the chip. */
const DocumentList = ({kind, title, subtitle, emptyPrompt}) => {
  const navigation = useNavigation();
  const {filter = 'all'} = useRoute().params ?? {};
  const createDocument = useCreateDocument();
  const [query, setQuery] = useState('');
  const {filters, hasDocuments} = useDocumentList(
    kind,
    useDeferredValue(query),
  );
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, query]);

  const setFilter = value => navigation.setParams({filter: value});
  const openNewDraft = () => createDocument(kind);
  const showAll = () => {
    setQuery('');
    setFilter('all');
  };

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
      <List
        ref={listRef}
        toolbar={
          <>
            <SearchInput
              placeholder="Search client or number"
              value={query}
              onChangeText={setQuery}
            />
            <FilterChips
              options={filters.map(({value, label, entries}) => ({
                value,
                label,
                count: entries.length,
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        data={filters.find(({value}) => value === filter).entries}
        keyExtractor={entry => entry.document.id}
        renderItem={({item}) => (
          <DocumentCard kind={kind} document={item.document} />
        )}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={SearchX}
            title={`No ${kind}s match`}
            message="Try another status, name or number."
            action={{
              label: 'Show all',
              icon: null,
              variant: 'outline',
              onPress: showAll,
            }}
          />
        }
      />
    </Screen>
  );
};

export default DocumentList;
