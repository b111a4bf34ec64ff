import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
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

function convertFieldValue(field, value) {
  return field === 'syncedAt' ? Timestamp.fromMillis(value) : value;
}

function buildFilter([field, operator, value]) {
  return where(field, operator, convertFieldValue(field, value));
}

function buildPageConstraints({field, tieBreakField, count, before}) {
  const fields = tieBreakField ? [field, tieBreakField] : [field];
  const getCursorValue = name => convertFieldValue(name, before[name]);
  return [
    ...fields.map(name => orderBy(name, 'desc')),
    ...(before ? [startAfter(...fields.map(getCursorValue))] : []),
    limit(count),
  ];
}

/**
 * `filters` are `[field, operator, value]` triples. `newest` is
 * `{field, tieBreakField, count, before}`, and keeps the `count` records with the
 * highest `field`; with `before`, a record, only those that precede it.
 */
export function buildQuery(db, {table, businessId, filters = [], newest}) {
  return query(
    collection(db, table),
    where('businessId', '==', businessId),
    ...filters.map(buildFilter),
    ...(newest ? buildPageConstraints(newest) : []),
  );
}
