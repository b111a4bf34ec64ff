import {splitSearchWords} from '../search.js';

/** Equal for descriptions that differ only in case, accents or whitespace. */
export function getDescriptionKey(description) {
  return splitSearchWords(description).join(' ');
}

/** Returns `{catalogItem, key}` entries in alphabetical order. */
export function createCatalogIndex(catalogItems) {
  return catalogItems
    .map(catalogItem => ({
      catalogItem,
      key: getDescriptionKey(catalogItem.description),
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Returns the items that contain every word of `query`, prefix matches first. */
export function searchCatalog(catalogIndex, query) {
  const words = splitSearchWords(query);
  const prefix = words.join(' ');
  const prefixMatches = [];
  const otherMatches = [];
  for (const {catalogItem, key} of catalogIndex) {
    if (key.startsWith(prefix)) {
      prefixMatches.push(catalogItem);
    } else if (words.every(word => key.includes(word))) {
      otherMatches.push(catalogItem);
    }
  }
  return prefixMatches.concat(otherMatches);
}

export function findCatalogItem(catalogIndex, description) {
  const descriptionKey = getDescriptionKey(description);
  return catalogIndex.find(({key}) => key === descriptionKey)?.catalogItem;
}
