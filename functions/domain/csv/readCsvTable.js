import {MAX_CSV_ROW_COUNT} from '../limits.js';
import {normalizeSearchText} from '../search.js';
import {CsvError} from './CsvError.js';
import {readCsvRows} from './readCsvRows.js';

/** The header is one of the first rows; those above it are titles. */
const HEADER_SEARCH_ROW_COUNT = 20;

/** Keeps delimiters, so that a row that was not split matches no header. */
function getHeaderKey(header) {
  return normalizeSearchText(header.trim())
    .replace(/\((?:[a-z]{3}|\W|optional|required)\)/, '') // As in `Price (USD)`.
    .replace(/[^a-z0-9,;|\t]/g, '');
}

/** Returns `[field, columnIndexes]` for each field that has a column in `cells`. */
function matchColumns(cells, headerKeysByField) {
  const cellKeys = cells.map(getHeaderKey);
  const listIndexes = headerKey =>
    cellKeys.flatMap((cellKey, index) => (cellKey === headerKey ? index : []));
  const presentKeys = new Set(cellKeys);

  return headerKeysByField
    .map(([field, headerKeys]) => [
      field,
      headerKeys.filter(key => presentKeys.has(key)).flatMap(listIndexes),
    ])
    .filter(([, columnIndexes]) => columnIndexes.length > 0);
}

/** Returns the row with the most known columns, among those with a required one. */
function findHeader(rows, {headersByField, hasRequiredFields}) {
  const headerKeysByField = Object.entries(headersByField).map(
    ([field, headers]) => [field, headers.map(getHeaderKey)],
  );
  let header = null;
  rows.forEach(({cells}, rowIndex) => {
    const columns = matchColumns(cells, headerKeysByField);
    if (
      columns.length > (header?.columns.length ?? 0) &&
      hasRequiredFields(Object.fromEntries(columns))
    ) {
      header = {cells, columns, rowIndex};
    }
  });
  return header;
}

/** Papa infers the delimiter from the first rows, so titles must not be among them. */
function countTitleLines(lines, format) {
  const firstRows = lines
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(line => ({cells: line.split(/[,;|\t]/)}));
  const lineCount = findHeader(firstRows, format)?.rowIndex ?? 0;
  const quoteCount = lines.slice(0, lineCount).join('').split('"').length - 1;
  // After an odd quoteCount, the line continues a multi-line header cell.
  return quoteCount % 2 === 0 ? lineCount : 0;
}

function listNonEmptyCells(cells) {
  return cells.map(cell => cell.trim()).filter(Boolean);
}

function createHeaderError(rows, {requiredColumns}) {
  const foundColumns = rows
    .map(({cells}) => listNonEmptyCells(cells))
    .reduce((widest, cells) => (cells.length > widest.length ? cells : widest));
  return new CsvError(
    'csv-no-header',
    `header must include ${requiredColumns.join(', ')}, received ${foundColumns.join(', ')}`,
    {requiredColumns, foundColumns},
  );
}

/**
 * Returns `{header, rows, unusedColumns}`, where `rows` are those below the
 * header. Throws a CsvError if the file cannot be imported.
 */
export function readCsvTable(text, format) {
  if (text.includes('\0')) {
    throw new CsvError('csv-not-text', 'text contains a NUL character');
  }
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);
  const allRows = readCsvRows(lines, {
    startIndex: countTitleLines(lines, format),
    maxRowCount: HEADER_SEARCH_ROW_COUNT + MAX_CSV_ROW_COUNT + 1,
  });
  if (allRows.length === 0) {
    throw new CsvError('csv-empty', 'text has no rows');
  }
  const firstRows = allRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const header = findHeader(firstRows, format);
  if (!header) {
    throw createHeaderError(firstRows, format);
  }
  const rows = allRows.slice(header.rowIndex + 1);
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new CsvError(
      'csv-too-many-rows',
      `row count exceeds MAX_CSV_ROW_COUNT (${MAX_CSV_ROW_COUNT})`,
    );
  }

  const usedIndexes = new Set(header.columns.flatMap(([, indexes]) => indexes));
  const unusedColumns = listNonEmptyCells(
    header.cells.filter((_cell, index) => !usedIndexes.has(index)),
  );
  return {header, rows, unusedColumns};
}
