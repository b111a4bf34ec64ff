import Papa from 'papaparse';
import {CsvError} from './CsvError.js';

/** The apostrophe that `createCsv` puts before a formula. */
const FORMULA_ESCAPE = /^'(?='*(?:\s*[=+\-@]|\t))/;

/** Other products write `="07601"` to keep a leading zero. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** A phone's address book wraps numbers in these invisible characters. */
const BIDI_EMBEDDINGS = /[\u202a-\u202e]/g;

function countLineBreaks(text) {
  return text.split('\n').length - 1;
}

/** Returns a cell's text without padding and spreadsheet escapes. */
export function unescapeCell(cell) {
  return cell
    .replace(BIDI_EMBEDDINGS, '')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .replace(FORMULA_ESCAPE, '');
}

/**
 * Parses `lines` from `startIndex`, and returns the first `maxRowCount` non-blank
 * rows as `{rowNumber, cells}`. `rowNumber` is a spreadsheet's: it counts blank
 * rows, and not the line breaks inside a cell.
 */
export function readCsvRows(lines, {startIndex, maxRowCount}) {
  const source = lines.slice(startIndex).join('\n');
  const rows = [];
  let rowNumber = startIndex;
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
      // After an unmatched quote, Papa parses the following rows as one cell.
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
