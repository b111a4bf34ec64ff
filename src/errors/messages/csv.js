import {MAX_CSV_ROW_COUNT} from '~domain/limits';
import {formatCount} from '~domain/text';

const MAX_COLUMN_LIST_LENGTH = 160;

function describeMissingHeader({requiredColumns, foundColumns}) {
  const requiredList = requiredColumns.map(name => `“${name}”`).join(' and ');
  const foundList = foundColumns.join(', ');
  const ending = foundList.length > MAX_COLUMN_LIST_LENGTH ? '…' : '.';
  return `The first row must name the columns, including ${requiredList}. This file has: ${foundList.slice(0, MAX_COLUMN_LIST_LENGTH)}${ending}`;
}

export const CSV_ERROR_MESSAGES = {
  'csv-empty': 'That file is empty. Choose another one.',
  'csv-no-header': describeMissingHeader,
  'csv-not-text':
    'That isn’t a CSV file. Open it in your spreadsheet app and save it as CSV.',
  'csv-too-many-rows': `A file can have up to ${formatCount(MAX_CSV_ROW_COUNT, 'row')}. Split it and import each part.`,
  'csv-unmatched-quote': ({rowNumber}) =>
    `Row ${rowNumber} has a stray quotation mark ("). Remove it and choose the file again.`,
};
