import {useNavigation, useRoute} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useRef} from 'react';
import EmptyListPrompt from './EmptyListPrompt';
import FilterChips from './FilterChips';
import List from './List';
import SearchInput from './SearchInput';

/**
 * A `List` under a search box and a chip for each of `filters`, which are
 * `{value, label, entries}`. The route's `filter` param selects the chip, by
 * default `all`. `noMatchPrompt` is `{title, message}`.
 */
const FilteredList = ({
  filters,
  query,
  searchPlaceholder,
  noMatchPrompt,
  onChangeQuery,
  ...listProps
}) => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const findFilter = value => filters.find(option => option.value === value);
  // On the web the param comes from the address, so it may be unknown.
  const {value: filter, entries: listedEntries} =
    findFilter(params?.filter) ?? findFilter('all');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [filter, query]);

  const setFilter = value => navigation.setParams({filter: value});
  const showAll = () => {
    onChangeQuery('');
    setFilter('all');
  };

  return (
    <List
      ref={listRef}
      toolbar={
        <>
          <SearchInput
            placeholder={searchPlaceholder}
            value={query}
            onChangeText={onChangeQuery}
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
      data={listedEntries}
      ListEmptyComponent={
        <EmptyListPrompt
          {...noMatchPrompt}
          icon={SearchX}
          action={{
            label: 'Show all',
            icon: null,
            variant: 'outline',
            onPress: showAll,
          }}
        />
      }
      {...listProps}
    />
  );
};

export default FilteredList;
