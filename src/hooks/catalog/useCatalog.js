import {weakMapMemoize} from '@reduxjs/toolkit';
import {useDeferredValue, useMemo} from 'react';
import {createCatalogIndex, searchCatalog} from '~domain/catalog/search';
import {useRecords} from '~hooks/store/useRecords';

// Shared between components, so that opening a line's sheet does not sort again.
const getCatalogIndex = weakMapMemoize(createCatalogIndex);

export function useCatalogIndex() {
  return getCatalogIndex(useRecords('catalogItems'));
}

/** Returns the matches of `query`, or every item if it is empty. */
export function useCatalogSearch(query) {
  const catalogIndex = useCatalogIndex();
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => searchCatalog(catalogIndex, deferredQuery),
    [catalogIndex, deferredQuery],
  );
}
