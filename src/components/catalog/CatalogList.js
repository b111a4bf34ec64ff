import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {EmptyListPrompt, List, SearchInput} from '~components/common';
import {useCatalogSearch} from '~hooks/catalog/useCatalog';
import {useRecords} from '~hooks/store/useRecords';

/** A `List` of the price book under a search box. */
const CatalogList = ({emptyPrompt, ...listProps}) => {
  const [query, setQuery] = useState('');
  const catalogItems = useCatalogSearch(query);
  const hasItems = useRecords('catalogItems').length > 0;

  return (
    <List
      toolbar={
        (hasItems || query !== '') && (
          <SearchInput
            placeholder="Search price book"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      data={catalogItems}
      ListEmptyComponent={
        query === '' ? (
          emptyPrompt
        ) : (
          <EmptyListPrompt
            icon={SearchX}
            title="No matching items"
            message="Check the spelling or try fewer words."
          />
        )
      }
      {...listProps}
    />
  );
};

export default CatalogList;
