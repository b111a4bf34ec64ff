// An import format describes the files of one table:
//
//   headersByField      field → its headers, the preferred one first
//   hasRequiredFields   whether an object has enough fields to make a record
//   requiredColumns     those fields in the user's words
//   parseValues         a row's text by field → `{content}` or `{reason}`
//   getKeys             content → `{key, similarityKeys}`, for `findDuplicates`
import {unescapeCell} from './readCsvRows.js';
import {readCsvTable} from './readCsvTable.js';

const PUNCTUATION_ONLY = /^[\s`~*#=_.–—-]*$/;

export const TOTAL_LABEL = /^(?:sub|grand )?totals?:?$/i;

/** A field takes its first non-empty column, and is undefined without a column. */
function getValuesByField(cells, columns) {
  const values = {};
  for (const [field, columnIndexes] of columns) {
    for (const index of columnIndexes) {
      values[field] ||= unescapeCell(cells[index] ?? '');
    }
  }
  return values;
}

function findLayoutReason(cells, header) {
  if (cells.slice(header.cells.length).some(cell => cell.trim())) {
    return 'Has more cells than the header. Put quotes around text with a comma.';
  }
  if (header.cells.every((cell, index) => cell === cells[index])) {
    return 'Repeats the header';
  }
  return cells.every(cell => PUNCTUATION_ONLY.test(cell))
    ? 'Looks like a divider'
    : null;
}

/** Returns `{content}`, or the `{reason}` of the first issue. */
export function validateContent(schema, fields, labelsByField) {
  const {data: content, error} = schema.safeParse(fields);
  if (!error) {
    return {content};
  }
  const [{path, message}] = error.issues;
  return {reason: `${labelsByField[path[0]]}: ${message}`};
}

/** Returns `{rowNumber, content}`, or `{rowNumber, cells, reason}` for a skipped row. */
export function parseCsvRow({rowNumber, cells}, {header, format, business}) {
  const layoutReason = findLayoutReason(cells, header);
  const {content, reason} = layoutReason
    ? {reason: layoutReason}
    : format.parseValues(getValuesByField(cells, header.columns), business);
  return content ? {rowNumber, content} : {rowNumber, cells, reason};
}

/** Parses a whole file synchronously. The app calls `parseCsvRow` in chunks instead. */
export function parseCsv(text, {format, business}) {
  const {header, rows} = readCsvTable(text, format);
  const parsedRows = rows.map(row =>
    parseCsvRow(row, {header, format, business}),
  );
  return {
    contents: parsedRows.flatMap(row => row.content ?? []),
    skippedRows: parsedRows.filter(row => row.reason),
  };
}
