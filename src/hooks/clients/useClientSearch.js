import Fuse from 'fuse.js';
import {useDeferredValue, useMemo} from 'react';
import {sortByText} from '~domain/search';

const SEARCH_OPTIONS = {
  keys: [{name: 'name', weight: 3}, 'email', 'phone', 'address'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.3,
};

/** Returns the best matches of `query`, or all `clients` by name if it is empty. */
export function useClientSearch(clients, query) {
  const searchText = useDeferredValue(query.trim());
  const isSearching = searchText !== '';
  const index = useMemo(
    () => isSearching && new Fuse(clients, SEARCH_OPTIONS),
    [clients, isSearching],
  );

  return useMemo(
    () =>
      index
        ? index.search(searchText).map(result => result.item)
        : sortByText(clients, client => client.name),
    [clients, index, searchText],
  );
}
