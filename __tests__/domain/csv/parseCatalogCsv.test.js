import {parseCatalogCsv} from '~domain/csv/parseCatalogCsv';

const USD = {currency: 'USD', locale: 'en-US'};
const EUR = {currency: 'EUR', locale: 'de-DE'};
const JPY = {currency: 'JPY', locale: 'ja-JP'};

function parseRow(row, business = USD) {
  return parseCatalogCsv(`Description;Unit price;Taxable\n${row}`, business);
}

test.each([
  [
    'QuickBooks',
    'Product/Service Name,Purchase Cost,Sales Price / Rate\nValve,9,20',
  ],
  [
    'Jobber',
    'Name,Description,Unit Cost,Unit Price,Taxable\nValve,,9,20.0,true',
  ],
  [
    'Xero',
    '*ItemCode,ItemName,SalesDescription,SalesUnitPrice\nV1,Valve,Valve,20.0000',
  ],
  ['European Excel', 'Prices 2027\n\nItem;Price excl. VAT\nValve;20,00'],
  ['spreadsheet', 'Item,Qty,Price ($),Amount\nValve,2,20,40'],
])('reads the %s columns', (_source, text) => {
  expect(parseCatalogCsv(text, USD)).toEqual({
    catalogItems: [{description: 'Valve', unitPrice: 2000, taxable: true}],
    skippedRows: [],
  });
});

test('puts a description on the line below its name', () => {
  const {catalogItems} = parseCatalogCsv(
    'Name,Description,Price\nValve,Brass,20',
    USD,
  );

  expect(catalogItems).toMatchObject([{description: 'Valve\nBrass'}]);
});

test.each([
  ['$1,249.50', USD, 124950],
  ['1.249,50', USD, 124950],
  ['85,00 €', EUR, 8500],
  ['(10.00)', USD, -1000],
  ['$(10.00)', USD, -1000],
  ['0', USD, 0],
  ['1500.00', JPY, 1500],
])('reads the price %s', (text, business, unitPrice) => {
  expect(parseRow(`Valve;${text};`, business).catalogItems).toMatchObject([
    {unitPrice},
  ]);
});

test.each([
  ['', true],
  ['Y', true],
  ['8.25%', true],
  ['FALSE', false],
  ['Non-taxable', false],
  ['0%', false],
])('reads taxable "%s" as %s', (text, taxable) => {
  expect(parseRow(`Valve;20;${text}`).catalogItems).toMatchObject([{taxable}]);
});

test.each([
  ['SalesTaxRate', '20% (VAT on Income)', true],
  ['SalesTaxRate', 'Tax Exempt', false],
  ['SalesTaxRate', 'Zero Rated Income', false],
  ['SalesTaxRate', 'GST Free Income', false],
  ['Sales Tax Code', 'Tax', true],
  ['Sales Tax Code', 'Non', false],
  ['VAT', '0,00', false],
])('reads %s "%s" as taxable %s', (header, text, taxable) => {
  const {catalogItems} = parseCatalogCsv(
    `Item;Price;${header}\nValve;20;${text}`,
    USD,
  );

  expect(catalogItems).toMatchObject([{taxable}]);
});

test('skips an inactive item', () => {
  expect(
    parseCatalogCsv('Name,Price,Active\nValve,20,false', USD),
  ).toMatchObject({
    catalogItems: [],
    skippedRows: [{reason: 'Is marked as inactive'}],
  });
});

test.each([
  [';20;Yes', 'Has no description'],
  ['Total;20;', 'Looks like a total row'],
  ['Valve;;Yes', 'Has no price'],
  ['Valve;call us;Yes', '“call us” isn’t a price in USD'],
  ['Valve;1.234;Yes', '“1.234” isn’t a price in USD'],
  ['Valve;€20;Yes', '“€20” isn’t a price in USD'],
  ['Valve;9999999999;Yes', 'Price: An amount can have at most 11 digits'],
  ['Valve;20;maybe', 'Taxable must be Yes or No, not “maybe”'],
])('skips the row %s', (row, reason) => {
  expect(parseRow(row)).toMatchObject({
    catalogItems: [],
    skippedRows: [{rowNumber: 2, reason}],
  });
});

test('does not read a cost column as the price', () => {
  expect(() => parseCatalogCsv('Item,Cost\nValve,9', USD)).toThrow(
    'header must include Description, Unit price, received Item, Cost',
  );
});
