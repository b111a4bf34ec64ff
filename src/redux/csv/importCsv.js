import {groupBy, splitIntoChunks} from '~domain/collections';
import {CsvError} from '~domain/csv/CsvError';
import {findDuplicates} from '~domain/csv/findDuplicates';
import {CATALOG_CSV_FORMAT} from '~domain/csv/parseCatalogCsv';
import {CLIENT_CSV_FORMAT} from '~domain/csv/parseClientCsv';
import {parseCsvRow} from '~domain/csv/parseCsv';
import {readCsvTable} from '~domain/csv/readCsvTable';
import {AppError} from '~errors/AppError';
import {createId} from '~utils/createId';
import {mapInChunks} from '~utils/mapInChunks';
import {recordsReceived} from '../reducers/recordsSlice';
import {selectRecord, selectRecords} from '../selectors/records';
import {selectServerTime} from '../selectors/sync';
import {getShardKey} from '../store/shards';

export const IMPORT_BATCH_SIZE = 250;

const FORMATS = {catalogItems: CATALOG_CSV_FORMAT, clients: CLIENT_CSV_FORMAT};

/** A refused file is an expected failure, which `reportError` does not log. */
function readImportTable(text, format) {
  try {
    return readCsvTable(text, format);
  } catch (error) {
    throw error instanceof CsvError
      ? new AppError(error.code, error.message, error.details)
      : error;
  }
}

async function compareWithStore(state, table, rows) {
  const storedKeys = await mapInChunks(
    selectRecords(state, table),
    FORMATS[table].getKeys,
  );
  return findDuplicates(rows, storedKeys);
}

/**
 * The thunk resolves to a preview: `{table, validRows, newRows, duplicateRows,
 * skippedRows, unusedColumns}`. Each valid row gets its `recordId` here, so
 * that a retry cannot write it under a second id.
 */
export function previewImport(table, text) {
  return async (_dispatch, getState, {member}) => {
    const format = FORMATS[table];
    const business = selectRecord(getState(), 'businesses', member.businessId);
    const {header, rows, unusedColumns} = readImportTable(text, format);
    const parsedRows = await mapInChunks(rows, csvRow => {
      const row = parseCsvRow(csvRow, {header, format, business});
      return row.content
        ? {...row, keys: format.getKeys(row.content), recordId: createId()}
        : row;
    });
    const validRows = parsedRows.filter(row => row.content);

    return {
      table,
      validRows,
      ...(await compareWithStore(getState(), table, validRows)),
      skippedRows: parsedRows.filter(row => row.reason),
      unusedColumns,
    };
  };
}

/** Reads what the listener has yet to deliver, such as a batch whose response was lost. */
function pullLatestRecords(table) {
  return async (dispatch, getState, {adapters, member}) => {
    // An idle table's cursor is later than its latest record.
    const latestSyncedAt = selectRecords(getState(), table).reduce(
      (latest, record) => Math.max(latest, record.syncedAt ?? 0),
      0,
    );
    const cursor = Math.min(getState().cursors[table], latestSyncedAt);
    const records = await adapters.backend.listRecords({
      table,
      businessId: member.businessId,
      filters: [['syncedAt', '>', cursor]],
    });
    dispatch(recordsReceived({table, records}));
  };
}

/** In file order, every batch would copy and store most shards of the table. */
function splitIntoBatches(rows) {
  const rowsByShard = groupBy(rows, row => getShardKey(row.recordId));
  return splitIntoChunks([...rowsByShard.values()].flat(), IMPORT_BATCH_SIZE);
}

/**
 * Writes the rows of a preview that are still new, outside the sync queue,
 * until `signal` aborts. Calls `onProgress(remainingCount)` before each batch.
 */
export function runImport({table, validRows}, {signal, onProgress}) {
  return async (dispatch, getState, {adapters, member}) => {
    await dispatch(pullLatestRecords(table));
    const {newRows} = await compareWithStore(getState(), table, validRows);
    const createdAt = selectServerTime(getState(), adapters.clock);
    const commonFields = {
      businessId: member.businessId,
      ownerId: member.id,
      createdAt,
      updatedAt: createdAt,
    };
    let remainingCount = newRows.length;

    for (const rows of splitIntoBatches(newRows)) {
      if (signal.aborted) {
        return;
      }
      onProgress(remainingCount);
      await adapters.backend.writeRecords(
        rows.map(({recordId, content}) => ({
          table,
          recordId,
          changes: {...content, ...commonFields},
        })),
      );
      remainingCount -= rows.length;
    }
  };
}
