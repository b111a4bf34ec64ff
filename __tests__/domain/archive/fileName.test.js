import {createSafeFileName} from '~domain/archive/fileName';

test.each([
  ['INV-1001 Nguyễn', 'INV-1001 Nguyễn.pdf'],
  ['INV/27/1001 Dana', 'INV-27-1001 Dana.pdf'],
  ['1001 Smith & Sons <Ltd>', '1001 Smith & Sons -Ltd-.pdf'],
  ['../..\\1001\nDana', '-..-1001-Dana.pdf'],
])('converts %j to %j', (baseName, expectedFileName) => {
  expect(createSafeFileName(baseName, 'pdf')).toBe(expectedFileName);
});

test('truncates at a code point and keeps the extension', () => {
  expect(createSafeFileName('🔧'.repeat(200), 'pdf')).toBe(
    `${'🔧'.repeat(56)}.pdf`,
  );
});
