import {convertEntriesToState, convertStateToEntries} from './storedFormat';

/**
 * Returns a redux-persist storage engine that writes only the changed entries.
 * They go in one atomic `setMany`, so a cursor advances, and an applied op
 * leaves the stored queue, only together with their records.
 * `onWriteSettled` receives each write's error, or null.
 */
export function createStorageEngine({storage, keyPrefixes, onWriteSettled}) {
  let storedEntries = new Map();
  let latestState;
  let lastWrite = Promise.resolve();

  async function writeLatestState() {
    const entries = convertStateToEntries(latestState, keyPrefixes);
    const changedValues = {};
    entries.forEach((value, key) => {
      if (value !== storedEntries.get(key)) {
        changedValues[key] = JSON.stringify(value);
      }
    });
    const removedKeys = [...storedEntries.keys()].filter(
      key => !entries.has(key),
    );

    await storage.setMany(changedValues);
    storedEntries = entries;
    await storage.removeMany(removedKeys);
  }

  return {
    async getItem() {
      const keys = (await storage.getAllKeys()).filter(
        key =>
          key.startsWith(keyPrefixes.cache) ||
          key.startsWith(keyPrefixes.local),
      );
      const values = await storage.getMany(keys);
      storedEntries = new Map(keys.map(key => [key, JSON.parse(values[key])]));
      return convertEntriesToState(storedEntries, keyPrefixes);
    },

    setItem(_key, state) {
      // redux-persist mutates `state` while it stages the next write.
      latestState = {...state};
      lastWrite = lastWrite
        .then(writeLatestState)
        .then(() => onWriteSettled(null), onWriteSettled);
      return lastWrite;
    },
  };
}
