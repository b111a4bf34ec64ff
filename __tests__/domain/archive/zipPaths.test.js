import {assignZipPaths} from '~domain/archive/zipPaths';

function listPaths(fileNames, overrides) {
  const items = fileNames.map(fileName => ({
    year: 2026,
    month: 3,
    fileName,
    ...overrides,
  }));
  return assignZipPaths(items).map(item => item.path);
}

test('numbers names that differ only in case or Unicode form', () => {
  expect(listPaths(['Zoë.pdf', 'zoë.pdf', 'Zoe\u0308.pdf'])).toEqual([
    '2026/03/Zoe\u0308 (3).pdf',
    '2026/03/Zoë.pdf',
    '2026/03/zoë (2).pdf',
  ]);
});

test('skips a number that another name contains', () => {
  expect(listPaths(['A (2).pdf', 'A.pdf', 'A.pdf'])).toEqual([
    '2026/03/A (2).pdf',
    '2026/03/A (3).pdf',
    '2026/03/A.pdf',
  ]);
});

test('keeps the label and the number on a name of the maximum length', () => {
  const baseName = '🔧'.repeat(56);

  expect(
    listPaths([`${baseName}.pdf`, `${baseName}.pdf`], {label: 'reopened'}),
  ).toEqual([
    `2026/03/${baseName} (reopened) (2).pdf`,
    `2026/03/${baseName} (reopened).pdf`,
  ]);
});
