import fc from 'fast-check';
import {createCatalogCsv} from '~domain/csv/createCatalogCsv';
import {createClientsCsv} from '~domain/csv/createClientsCsv';
import {parseCatalogCsv} from '~domain/csv/parseCatalogCsv';
import {parseClientCsv} from '~domain/csv/parseClientCsv';
import {MAX_AMOUNT} from '~domain/limits';

const RUN_OPTIONS = {seed: 1, numRuns: 300};

const FRAGMENTS = [
  '=SUM(A1)',
  '="07"',
  '+44',
  '007',
  '-5',
  '@',
  "'",
  '"',
  ',',
  ';',
  '|',
  '\t',
  '\n',
  ' ',
  ':::',
  '#',
  'Ada',
  'Total',
  '2027 at 9:30',
  'é',
  '王',
  '🔧',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), {maxLength: 5})
  .map(fragments => fragments.join('').trim());

const clientArbitrary = fc.record({
  name: textArbitrary.filter(Boolean),
  email: fc.constantFrom(
    '',
    'ada@example.com',
    '+tag@example.com',
    "o'neil@example.com",
  ),
  phone: textArbitrary,
  address: textArbitrary,
  archived: fc.constantFrom(true, undefined),
});
const catalogItemArbitrary = fc.record({
  description: textArbitrary.filter(Boolean),
  unitPrice: fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}),
  taxable: fc.boolean(),
});
const businessArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
});
const layoutArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  byteOrderMark: fc.constantFrom('', '\uFEFF'),
  titleRows: fc.constantFrom(
    [],
    [['Client list']],
    [['Clients'], ['January 5, 2027']],
    [['Customer', '', '']],
  ),
});

function formatFile(rows, {delimiter, newline, byteOrderMark, titleRows}) {
  const lines = [...titleRows, ['Name', 'Phone', 'Address'], ...rows].map(
    cells =>
      cells.map(cell => `"${cell.replaceAll('"', '""')}"`).join(delimiter),
  );
  return byteOrderMark + lines.join(newline);
}

function expectSameRecords(records, expectedRecords) {
  const serialize = list => list.map(record => JSON.stringify(record)).sort();
  expect(serialize(records)).toEqual(serialize(expectedRecords));
}

test('parseClientCsv inverts createClientsCsv', () => {
  fc.assert(
    fc.property(fc.array(clientArbitrary), clients => {
      expectSameRecords(
        parseClientCsv(createClientsCsv(clients)).clients,
        clients,
      );
    }),
    RUN_OPTIONS,
  );
});

test('parseCatalogCsv inverts createCatalogCsv', () => {
  fc.assert(
    fc.property(
      fc.array(catalogItemArbitrary),
      businessArbitrary,
      (items, business) => {
        const text = createCatalogCsv(items, business);
        expectSameRecords(parseCatalogCsv(text, business).catalogItems, items);
      },
    ),
    RUN_OPTIONS,
  );
});

test('returns or skips every row, in any layout', () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('', 'Novak, Ada', 'Ben "B" Okafor'),
    fc.constantFrom('', '+44 020'),
    fc.constantFrom('9 Elm; rear', '1 Oak\nMillbrook'),
  );

  fc.assert(
    fc.property(fc.array(rowArbitrary), layoutArbitrary, (rows, layout) => {
      const {clients, skippedRows} = parseClientCsv(formatFile(rows, layout));

      expect(
        clients.map(({name, phone, address}) => [name, phone, address]),
      ).toEqual(rows.filter(([name]) => name));
      expect(skippedRows.map(({cells}) => cells)).toEqual(
        rows.filter(([name]) => !name),
      );
    }),
    RUN_OPTIONS,
  );
});
