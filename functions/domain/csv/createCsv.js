import Papa from 'papaparse';
import {convertToMajorUnits, getDecimalCount} from '../money/currencies.js';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

// Unlike Papa's default, this matches multi-line text and leading whitespace,
// and leaves a negative amount a number. It also matches text that looks escaped
// already, so that an import can always remove exactly one apostrophe.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*(\s*[=+\-@]|[\t\r])/;

/** Formats minor units as a plain decimal: 124950 becomes `1249.50`. */
export function formatCsvAmount(amount, {currency}) {
  return convertToMajorUnits(amount, currency).toFixed(
    getDecimalCount(currency),
  );
}

/**
 * `columns` maps each header to a function that returns a record's cell. Text
 * that a spreadsheet would evaluate gets a leading apostrophe.
 */
export function createCsv(columns, records) {
  const cellGetters = Object.values(columns);
  const rows = records.map(record =>
    cellGetters.map(getCell => getCell(record)),
  );
  const text = Papa.unparse([Object.keys(columns), ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may also split at these, which would start a new cell.
    quotes: value => /[;\t]/.test(value),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
