/**
 * `cache` holds what the server can send again, and is separate for each role.
 * `local` holds what exists only on this phone.
 */
export function getKeyPrefixes({id, businessId, role}) {
  return {
    cache: `users/${id}/cache/${businessId}/${role}/`,
    local: `users/${id}/local/${businessId}/`,
  };
}

async function removeKeys(storage, shouldRemove) {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  await storage.removeMany(keys);
  return keys.length;
}

/**
 * Removes the records of each role or business that `uid` no longer has, and
 * returns the number of removed keys. `activeMember` may be null.
 */
export function removeOutdatedCaches(storage, uid, activeMember) {
  const isCurrent = key =>
    activeMember && key.startsWith(getKeyPrefixes(activeMember).cache);
  return removeKeys(
    storage,
    key => key.startsWith(`users/${uid}/cache/`) && !isCurrent(key),
  );
}

/** Removes everything stored for `uid`, including unsynced changes. */
export function removeUserData(storage, uid) {
  return removeKeys(storage, key => key.startsWith(`users/${uid}/`));
}
