import {getThumbnailUrl} from '~domain/thumbnails';
import {reportError} from '~errors/reportError';

/** Table → the field that refers to a cached file. */
const URL_FIELDS = {
  messages: 'photoUrl',
  photos: 'url',
  workOrders: 'signatureUrl',
};

const isLive = record => Boolean(record) && !record.deletedAt;

function listRemovedRecords(previousShards = {}, shards = {}) {
  return Object.entries(previousShards)
    .filter(([key, shard]) => shard !== shards[key])
    .flatMap(([key, shard]) =>
      Object.values(shard).filter(
        record => isLive(record) && !isLive(shards[key]?.[record.id]),
      ),
    );
}

/**
 * Deletes the cached images of a record that is deleted, or removed by an
 * unassignment. Returns the unsubscribe function.
 */
export function startMediaEviction({store, adapters: {mediaStore}}) {
  let previousRecords = store.getState().records;

  return store.subscribe(() => {
    const {records} = store.getState();
    const urls = Object.entries(URL_FIELDS)
      .filter(([table]) => records[table] !== previousRecords[table])
      .flatMap(([table, field]) =>
        listRemovedRecords(previousRecords[table], records[table]).map(
          record => record[field],
        ),
      )
      .filter(Boolean);
    previousRecords = records;

    for (const url of [...urls, ...urls.map(getThumbnailUrl)]) {
      mediaStore.evict(url).catch(reportError);
    }
  });
}
