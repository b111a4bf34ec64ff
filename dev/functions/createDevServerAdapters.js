/** Returns the server's adapters, pointed at the local services. */
export function createDevServerAdapters({serverUrl}) {
  return {
    config: {serverUrl},
    clock: {now: Date.now},
  };
}
