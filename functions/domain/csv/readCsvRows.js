import Papa from 'papaparse';
import {CsvError} from './CsvError.js';

/** The apostrophe that `createCsv` puts before a formula. */
const FORMULA_ESCAPE = /^'(?='*(?:\s*[=+\-@]|\t))/;

/** Other products write `="07601"` to keep a leading zero. */
const TEXT_FORMULA = /^="([^"]*)"$/;

function countLineBreaks(text) {
  return text.split('\n').length - 1;
}

/** Returns a cell's text without padding and spreadsheet escapes. */
export function unescapeCell(cell) {
  return cell.trim().replace(TEXT_FORMULA, '$1').replace(FORMULA_ESCAPE, '');
}

/**
 * Returns the first `maxRowCount` non-blank rows as `{rowNumber, cells}`.
 * `rowNumber` is a spreadsheet's: it counts blank rows, and not the line breaks
 * inside a cell.
 */
export function readCsvRows(text, maxRowCount) {
  if (text.includes('\0')) {
    throw new CsvError('csv-not-text', 'text contains a NUL character');
  }
  // Papa's `cursor` does not count a byte order mark.
  const source = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const rows = [];
  let rowNumber = 0;
  let cursor = 0;

  Papa.parse(source, {
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({data: cells, errors, meta}, parser) {
      const blankRowCount =
        countLineBreaks(source.slice(cursor, meta.cursor - 1)) -
        countLineBreaks(cells.join(''));
      rowNumber += Math.max(blankRowCount, 0) + 1;
      cursor = meta.cursor;
      // A cell with an unmatched quote takes in the rows that follow it.
      if (errors.some(error => error.type === 'Quotes')) {
        throw new CsvError(
          'csv-unmatched-quote',
          `row ${rowNumber} has an unmatched quote`,
          {rowNumber},
        );
      }
      rows.push({rowNumber, cells});
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
