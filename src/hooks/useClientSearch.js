import Fuse from 'fuse.js';
import {useDeferredValue, useMemo} from 'react';

const SEARCH_OPTIONS = {
  keys: [{name: 'name', weight: 3}, 'email', 'phone', 'address'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.3,
};

// `localeCompare` calls into native code for every comparison on Hermes.
function sortByName(clients) {
  return clients
    .map(client => ({
      client,
      sortKey: client.name.normalize('NFD').toLowerCase(),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({client}) => client);
}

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
        : sortByName(clients),
    [clients, index, searchText],
  );
}
