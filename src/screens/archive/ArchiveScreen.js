import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
import ArchiveItemRow from '~components/archive/ArchiveItemRow';
import ArchiveTree from '~components/archive/ArchiveTree';
import {
  EmptyListPrompt,
  List,
  Screen,
  SearchInput,
  SectionCard,
} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {searchArchiveItems} from '~domain/archive/listing';
import {useRecords} from '~hooks/store/useRecords';

const renderMatch = ({item}) => (
  <SectionCard>
    <ArchiveItemRow item={item} />
  </SectionCard>
);

/** Needs no subscription. A search replaces the tree with a flat list. */
const ArchiveScreen = () => {
  const archiveItems = useRecords('archiveItems');
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query.trim());
  const matches = useMemo(
    () => (searchText ? searchArchiveItems(archiveItems, searchText) : []),
    [archiveItems, searchText],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabScreenHeader
          title="Archive"
          subtitle="Every paid invoice, kept as a PDF"
        />
      }>
      <List
        toolbar={
          archiveItems.length > 0 && (
            <SearchInput
              placeholder="Search the archive"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        data={matches}
        renderItem={renderMatch}
        ListHeaderComponent={
          searchText ? null : <ArchiveTree archiveItems={archiveItems} />
        }
        ListEmptyComponent={
          searchText ? (
            <EmptyListPrompt
              icon={SearchX}
              title="No PDFs match"
              message="Try another client name or invoice number."
            />
          ) : null
        }
      />
    </Screen>
  );
};

export default ArchiveScreen;
