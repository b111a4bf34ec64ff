/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchWords(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the `items` whose `getText(item)` contains every word of `query`. */
export function filterByQuery(items, query, getText) {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** Returns a sorted copy. `localeCompare` would call native code for every comparison on Hermes. */
export function sortByText(items, getText) {
  return items
    .map(item => ({
      item,
      sortKey: getText(item).normalize('NFD').toLowerCase(),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({item}) => item);
}
