import {
  collection,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

// `syncedAt` is a Timestamp in Firestore and epoch milliseconds in the app.

export function convertSnapshotToRecord(snapshot) {
  const {syncedAt, ...fields} = snapshot.data();
  return {
    ...fields,
    id: snapshot.id,
    syncedAt: Math.floor(syncedAt.toMillis()),
  };
}

function buildFilter([field, operator, value]) {
  return where(
    field,
    operator,
    field === 'syncedAt' ? Timestamp.fromMillis(value) : value,
  );
}

/**
 * `filters` are `[field, operator, value]` triples. `newest` is
 * `{field, count}`, and keeps the `count` records with the highest `field`.
 */
export function buildQuery(db, {table, businessId, filters = [], newest}) {
  return query(
    collection(db, table),
    where('businessId', '==', businessId),
    ...filters.map(buildFilter),
    ...(newest ? [orderBy(newest.field, 'desc'), limit(newest.count)] : []),
  );
}
