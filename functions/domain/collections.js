/** Returns a copy of `object` with those of `keys` that are defined in it. */
export function pickFields(object, keys) {
  return Object.fromEntries(
    keys
      .filter(key => object[key] !== undefined)
      .map(key => [key, object[key]]),
  );
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Equivalent to `Map.groupBy`, which Hermes does not implement. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a Map of each key → the sum of its items' values. */
export function sumByKey(items, getKey, getValue) {
  const sums = new Map();
  for (const item of items) {
    const key = getKey(item);
    sums.set(key, (sums.get(key) ?? 0) + getValue(item));
  }
  return sums;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
