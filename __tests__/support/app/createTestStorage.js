/** An in-memory `storage` adapter. `setFailure` takes `read`, `write` or null. */
export function createTestStorage(initialValues = []) {
  const values = new Map(initialValues);
  let failingAccess = null;

  const guardAccess =
    (access, method) =>
    async (...args) => {
      if (access === failingAccess) {
        throw new Error(`test storage is set to fail on ${access}`);
      }
      return method(...args);
    };
  const getItem = key => values.get(key) ?? null;

  return {
    getAllKeys: guardAccess('read', () => [...values.keys()]),
    getItem: guardAccess('read', getItem),
    getMany: guardAccess('read', keys =>
      Object.fromEntries(keys.map(key => [key, getItem(key)])),
    ),
    removeItem: guardAccess('write', key => values.delete(key)),
    removeMany: guardAccess('write', keys =>
      keys.forEach(key => values.delete(key)),
    ),
    setItem: guardAccess('write', (key, value) => values.set(key, value)),
    setMany: guardAccess('write', entries =>
      Object.entries(entries).forEach(entry => values.set(...entry)),
    ),

    values,
    setFailure(access) {
      failingAccess = access;
    },
  };
}
