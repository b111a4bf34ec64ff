import {findDuplicates} from '~domain/csv/findDuplicates';
import {CATALOG_CSV_FORMAT} from '~domain/csv/parseCatalogCsv';
import {CLIENT_CSV_FORMAT} from '~domain/csv/parseClientCsv';

const ADA = {
  name: 'Ada Novak',
  email: '',
  phone: '(512) 555-0111',
  address: '9 Elm',
};

function compareRecords(
  contents,
  storedRecords,
  {getKeys} = CLIENT_CSV_FORMAT,
) {
  const rows = contents.map((content, index) => ({
    rowNumber: index + 2,
    keys: getKeys(content),
  }));
  return findDuplicates(rows, storedRecords.map(getKeys));
}

test('gives a repeated row the number of its original', () => {
  expect(compareRecords([ADA, {...ADA, name: 'ADA  NOVÁK'}], [])).toMatchObject(
    {
      newRows: [{rowNumber: 2}],
      duplicateRows: [{rowNumber: 3, originalRowNumber: 2}],
    },
  );
});

test('matches a stored client by name and one contact detail', () => {
  const storedClient = {...ADA, phone: '512-555-0111', address: ''};

  expect(compareRecords([ADA], [storedClient]).newRows).toEqual([]);
});

test('does not match a stored client by name alone', () => {
  const storedClient = {...ADA, phone: '555-0199', address: '1 Oak'};

  expect(compareRecords([ADA], [storedClient]).duplicateRows).toEqual([]);
});

test('keeps a row that is similar to one written before an interruption', () => {
  const {newRows} = compareRecords([ADA, {...ADA, address: '1 Oak'}], [ADA]);

  expect(newRows).toMatchObject([{rowNumber: 3}]);
});

test('matches a stored catalog item whose price has changed', () => {
  const item = {description: 'Valve', unitPrice: 2000, taxable: true};

  const {newRows} = compareRecords(
    [item],
    [{...item, unitPrice: 2500}],
    CATALOG_CSV_FORMAT,
  );

  expect(newRows).toEqual([]);
});
