/**
 * Returns `setIds(ids)`, which keeps one listener for each of `ids`.
 * `subscribe(id)` starts a listener and returns its unsubscribe function.
 */
export function createListenerSet(subscribe) {
  const unsubscribeById = new Map();

  return function setIds(ids) {
    unsubscribeById.forEach((unsubscribe, id) => {
      if (!ids.includes(id)) {
        unsubscribe();
        unsubscribeById.delete(id);
      }
    });
    for (const id of ids) {
      if (!unsubscribeById.has(id)) {
        unsubscribeById.set(id, subscribe(id));
      }
    }
  };
}
