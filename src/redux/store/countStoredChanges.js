/**
 * Counts the unsynced changes stored for `uid` in any business, without opening
 * a store. `storedFormat.js` lists the keys.
 */
export async function countStoredChanges(storage, uid) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(`users/${uid}/local/`),
  );

  async function readValues(keyPattern) {
    const values = await storage.getMany(
      keys.filter(key => keyPattern.test(key)),
    );
    return Object.values(values).flatMap(json => JSON.parse(json));
  }

  const syncOps = await readValues(/\/ops\//);
  const uploads = await readValues(/\/slices\/uploads$/);
  // A queued record and its upload are one change.
  const recordIds = new Set(syncOps.map(syncOp => syncOp.recordId));
  return syncOps.length + uploads.filter(({id}) => !recordIds.has(id)).length;
}
