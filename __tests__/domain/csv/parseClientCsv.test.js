import {parseClientCsv} from '~domain/csv/parseClientCsv';

const ADA = {
  name: 'Ada Novak',
  email: 'ada@example.com',
  phone: '+1 512 555 0111',
  address: '9 Quarry Court, Millbrook',
};

test.each([
  [
    'Google Contacts',
    'First Name,Last Name,Organization Name,E-mail 1 - Value,Phone 1 - Value,Address 1 - Formatted',
    'Ada,Novak,Novak Ltd,ada@example.com ::: b@example.com,+1 512 555 0111 ::: 555,"9 Quarry Court, Millbrook ::: 1 Elm"',
  ],
  [
    'Outlook',
    'First Name,Last Name,E-mail Address,Home Phone,Mobile Phone,Home Street,Home City,Business State',
    'Ada,Novak,ADA@example.com,555,+1 512 555 0111,9 Quarry Court,Millbrook,NY',
  ],
  [
    'QuickBooks',
    'Reyes Plumbing,,,,\nCustomer Contact List,,,,\n\n,Customer full name,Phone numbers,Email,Bill address',
    ',Ada Novak,Phone: +1 512 555 0111 Fax: 444 Mobile: 555,ada@example.com,"9 Quarry Court, Millbrook"',
  ],
  [
    'QuickBooks Desktop',
    'Active Status,Customer,Main Phone,Main Email,Bill to 1,Bill to 2,Ship to 1',
    'Active,Ada Novak,+1 512 555 0111,ada@example.com,9 Quarry Court,Millbrook,',
  ],
  [
    'Jobber',
    'Display Name,E-mails,Main Phone #s,Billing Street 1,Service Street 1,Service City',
    'Ada Novak,"ada@example.com,b@example.com",+1 512 555 0111;555,PO Box 1,9 Quarry Court,Millbrook',
  ],
  [
    'Housecall Pro',
    'Display Name,Mobile Number,Email,Address_1 Street Line 1,Address_1 City',
    'Ada Novak,+1 512 555 0111,ada@example.com,9 Quarry Court,Millbrook',
  ],
  [
    'Xero',
    '*ContactName,EmailAddress,PhoneNumber,POAddressLine1,SAAddressLine1,SACity',
    'Ada Novak,ada@example.com,+1 512 555 0111,PO Box 1,9 Quarry Court,Millbrook',
  ],
  [
    'Name and Surname',
    'NAME, surname ,e-mail,Tel.,Address,Town',
    'Ada,Novak,Ada <ada@example.com>,+1 512 555 0111,9 Quarry Court,Millbrook',
  ],
])('reads the %s columns', (_source, header, row) => {
  expect(parseClientCsv(`${header}\n${row}\n`)).toEqual({
    clients: [ADA],
    skippedRows: [],
  });
});

test('keeps the leading zeros of a phone number and a formula postal code', () => {
  const {clients} = parseClientCsv(
    'Name,Phone,Street,State,ZIP\nAda,0207946001,9 Elm,NJ,="07601"',
  );

  expect(clients).toMatchObject([
    {phone: '0207946001', address: '9 Elm, NJ 07601'},
  ]);
});

test.each([
  ['a title', 'Client list\n\nName;Phone\nAda;555'],
  ['a title with commas', 'Reyes, LLC\nJan 5, 2027\nName\tPhone\nAda\t555'],
  ['a separator hint', 'sep=;\nName;Phone\nAda;555'],
  ['a multi-line header cell', 'ID,"Account\nno",Name,Phone\n1,2,Ada,555'],
])('reads the columns after %s', (_layout, text) => {
  expect(parseClientCsv(text)).toEqual({
    clients: [{name: 'Ada', email: '', phone: '555', address: ''}],
    skippedRows: [],
  });
});

test.each([
  ['a client named Total', 'Total,,5125550111,', {name: 'Total'}],
  ['an Exchange directory name', 'Ada,/o=Org/cn=ada,,', {email: ''}],
  ['bidi embeddings', 'Ada,,\u202a+1 512\u202c,', {phone: '+1 512'}],
  ['an inactive status', 'Ada,,,Not-active', {archived: true}],
])('reads a row with %s', (_feature, row, expectedClient) => {
  const {clients} = parseClientCsv(`Name,Email,Phone,Active Status\n${row}`);

  expect(clients).toMatchObject([expectedClient]);
});

test('uses the company when a row has no personal name', () => {
  const {clients} = parseClientCsv('First Name,Company\n,Juniper Cafe');

  expect(clients).toMatchObject([{name: 'Juniper Cafe'}]);
});

test.each([
  [',ada@example.com,', 'Has no name'],
  ['Ada,ada novak@example.com,', 'Email: Enter an email like name@example.com'],
  [`${'a'.repeat(201)},,`, 'Name: Use at most 200 characters'],
  [
    'Ada,,5.12555E+09',
    'A spreadsheet shortened the phone number to 5.12555E+09. Format that column as text.',
  ],
  [
    'Novak, Ada,ada@example.com,555',
    'Has more cells than the header. Put quotes around text with a comma.',
  ],
  ['Name,Email,Phone', 'Repeats the header'],
  ['---,,', 'Looks like a divider'],
  ['TOTAL,,', 'Looks like a total row'],
  ['Total:,,25', 'Looks like a total row'],
  [
    '"Tuesday, January 5, 2027 10:04 AM GMT-06:00",,',
    'Looks like a report’s date',
  ],
])('skips row %# with its reason', (row, reason) => {
  expect(parseClientCsv(`Name,Email,Phone\n${row}`)).toMatchObject({
    clients: [],
    skippedRows: [{rowNumber: 2, reason}],
  });
});

test('counts title and blank rows in rowNumber, but not line breaks in a cell', () => {
  const text =
    '\uFEFFMy clients\r\n\r\nName,Address\r\nAda,"9 Elm\r\nMillbrook"\r\n,\r\n\r\n,1 Oak';

  expect(parseClientCsv(text).skippedRows).toMatchObject([{rowNumber: 7}]);
});

test.each([
  ['csv-empty', ' \n,,\n', {}],
  ['csv-not-text', 'PK\u0003\u0004\0', {}],
  [
    'csv-no-header',
    'Report\nWho,Where,When\nAda,Elm,May',
    {requiredColumns: ['Name'], foundColumns: ['Who', 'Where', 'When']},
  ],
  [
    'csv-unmatched-quote',
    'Name,Phone\nAda,1\n"Ben,2\nGrace,3\n',
    {rowNumber: 3},
  ],
  ['csv-too-many-rows', `Name\n${'Ada\n'.repeat(20001)}`, {}],
])('throws %s', (code, text, details) => {
  expect(() => parseClientCsv(text)).toThrow(
    expect.objectContaining({code, details}),
  );
});

test('accepts MAX_CSV_ROW_COUNT rows below a title', () => {
  expect(
    parseClientCsv(`Report\nName\n${'Ada\n'.repeat(20000)}`).clients,
  ).toHaveLength(20000);
});
