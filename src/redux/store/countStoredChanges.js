/**
 * Counts the ops and uploads stored for `uid` in any business, without opening a
 * store. `storedFormat.js` lists the keys.
 */
export async function countStoredChanges(storage, uid) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(`users/${uid}/local/`),
  );
  const uploadLists = await storage.getMany(
    keys.filter(key => key.endsWith('/slices/uploads')),
  );
  const uploads = Object.values(uploadLists).flatMap(json => JSON.parse(json));
  return keys.filter(key => key.includes('/ops/')).length + uploads.length;
}
