// The stored format. Each key holds one JSON value:
//
//   {cache}records/{table}/{shardKey}   a shard of a table
//   {cache}cursors                      the sync cursors
//   {local}ops/{opId}                   a queued or rejected SyncOp
//   {local}outbox                       the ids of those ops, in order
//   {local}slices/{name}                every other slice

/** Returns a Map of storage key → value. Unchanged values keep their identity. */
export function convertStateToEntries(state, {cache, local}) {
  const {records, cursors, outbox, ...slices} = state;
  const entries = new Map();

  for (const [table, shards] of Object.entries(records)) {
    for (const [shardKey, shard] of Object.entries(shards)) {
      entries.set(`${cache}records/${table}/${shardKey}`, shard);
    }
  }
  entries.set(`${cache}cursors`, cursors);

  for (const syncOp of [...outbox.syncQueue, ...outbox.rejectedOps]) {
    entries.set(`${local}ops/${syncOp.id}`, syncOp);
  }
  entries.set(`${local}outbox`, {
    syncQueue: outbox.syncQueue.map(syncOp => syncOp.id),
    rejectedOps: outbox.rejectedOps.map(syncOp => syncOp.id),
  });

  for (const [name, slice] of Object.entries(slices)) {
    entries.set(`${local}slices/${name}`, slice);
  }
  return entries;
}

function listEntriesWithPrefix(entries, prefix) {
  return [...entries]
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}

/** The inverse of `convertStateToEntries`. Returns null if nothing is stored. */
export function convertEntriesToState(entries, {cache, local}) {
  const opIds = entries.get(`${local}outbox`);
  if (!opIds) {
    return null;
  }

  const records = {};
  for (const [path, shard] of listEntriesWithPrefix(
    entries,
    `${cache}records/`,
  )) {
    const [table, shardKey] = path.split('/');
    records[table] ??= {};
    records[table][shardKey] = shard;
  }

  const getOp = opId => entries.get(`${local}ops/${opId}`);
  return {
    ...Object.fromEntries(listEntriesWithPrefix(entries, `${local}slices/`)),
    records,
    cursors: entries.get(`${cache}cursors`) ?? {},
    outbox: {
      syncQueue: opIds.syncQueue.map(getOp),
      rejectedOps: opIds.rejectedOps.map(getOp),
    },
  };
}
