import {createRecordPath, seedRecords, tryWrite} from './environment';
import {COMMON_FIELDS, UPDATED_AT} from './fixtures';

/**
 * Builds valid writes of one table, so that a test states only what differs.
 * `fields` are those of a new record that the member `ownerUid` owns.
 * `idField` names a field that repeats the document id.
 */
export function createTableDriver({
  table,
  fields,
  ownerUid = 'owner',
  ownerField = 'ownerId',
  idField,
  getRecordPath = () => createRecordPath(table),
}) {
  const record = {...COMMON_FIELDS, ...fields, [ownerField]: ownerUid};

  function buildRecord(recordPath) {
    return idField ? {...record, [idField]: recordPath.split('/')[1]} : record;
  }

  async function seedRecord(storedFields) {
    const recordPath = getRecordPath();
    await seedRecords(
      {[recordPath]: {...buildRecord(recordPath), ...storedFields}},
      {merge: true},
    );
    return recordPath;
  }

  function tryCreate(overrides, {caller = ownerUid} = {}) {
    const recordPath = createRecordPath(table);
    return tryWrite(caller, recordPath, {
      ...buildRecord(recordPath),
      [ownerField]: caller,
      ...overrides,
    });
  }

  async function tryUpdate(changes, {caller = ownerUid, storedFields} = {}) {
    return tryWrite(caller, await seedRecord(storedFields), {
      updatedAt: UPDATED_AT + 1,
      ...changes,
    });
  }

  function trySoftDelete(options) {
    return tryUpdate({deletedAt: UPDATED_AT + 1}, options);
  }

  return {
    table,
    record,
    ownerUid,
    ownerField,
    buildRecord,
    seedRecord,
    tryCreate,
    tryUpdate,
    trySoftDelete,
  };
}
