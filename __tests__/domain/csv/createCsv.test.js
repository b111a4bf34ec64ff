import {createCsv, formatCsvAmount} from '~domain/csv/createCsv';

test.each([
  ['=SUM(A1)', '"\'=SUM(A1)"'],
  [' =SUM(A1)', '"\' =SUM(A1)"'],
  ['=SUM(A1)\nsecond line', '"\'=SUM(A1)\nsecond line"'],
  ['+1 512 555 0100', '"\'+1 512 555 0100"'],
  ["'=A1", `"''=A1"`],
  ['-1+2', '"\'-1+2"'],
  ['@name', '"\'@name"'],
  ['Ada;=SUM(A1)', '"Ada;=SUM(A1)"'],
  ['Smith, "Sons"', '"Smith, ""Sons"""'],
  ['-50.00', '-50.00'],
  ['Zoë Nguyễn', 'Zoë Nguyễn'],
])('writes %j as %j after a byte order mark', (text, expectedCell) => {
  expect(createCsv({Name: name => name}, [text])).toBe(
    `\uFEFFName\r\n${expectedCell}\r\n`,
  );
});

test.each([
  [124950, 'USD', '1249.50'],
  [11006, 'JPY', '11006'],
])('formats %i %s as %s', (amount, currency, expected) => {
  expect(formatCsvAmount(amount, {currency})).toBe(expected);
});
