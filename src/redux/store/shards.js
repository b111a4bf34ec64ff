// A table is `{[shardKey]: {[id]: record}}`. A change copies and stores one
// shard, and each shard stays below Android's 2 MB limit for a stored value.
const SHARD_COUNT = 251;

export function getShardKey(recordId) {
  let hash = 0;
  for (let index = 0; index < recordId.length; index++) {
    hash = (hash * 31 + recordId.charCodeAt(index)) % SHARD_COUNT;
  }
  return hash;
}

export function getTableRecord(shards, recordId) {
  return shards?.[getShardKey(recordId)]?.[recordId];
}

export function listTableRecords(shards = {}) {
  return Object.values(shards).flatMap(Object.values);
}

/**
 * Returns `shards` with `changes`, a list of `[recordId, record]`, applied. An
 * undefined record is removed. Other shards keep their identity.
 */
export function changeTableRecords(shards = {}, changes) {
  const changedShards = {};
  for (const [recordId, record] of changes) {
    const shardKey = getShardKey(recordId);
    changedShards[shardKey] ??= {...shards[shardKey]};
    if (record) {
      changedShards[shardKey][recordId] = record;
    } else {
      delete changedShards[shardKey][recordId];
    }
  }
  return {...shards, ...changedShards};
}
