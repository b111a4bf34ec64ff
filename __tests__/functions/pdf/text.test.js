import {getVisualRuns} from '~server/pdf/text/bidi';
import {splitFontRuns} from '~server/pdf/text/fonts';
import {createLineItem, renderTestPdf, renderText} from './fixtures';

function renderDescription(description) {
  return renderText({lineItems: [createLineItem({description})]});
}

function getFontNames(text) {
  return splitFontRuns(text, 'regular').map(run => run.font.familyName);
}

function getVisualTexts(line, direction) {
  return getVisualRuns(line, {weight: 'regular', direction}).map(
    run => run.text,
  );
}

describe.each([
  ['Smith & Sons <Ltd>', 'Poppins'],
  ['₹', 'Poppins'],
  ['Nguyễn', 'Noto Sans'],
  ['Ковальчук', 'Noto Sans'],
  ['Παπαδόπουλος', 'Noto Sans'],
  ['₦₩₪₫₴₱', 'Noto Sans'],
  ['王', 'Noto Sans SC'],
  ['김민준', 'Noto Sans KR'],
  ['🔧👍🏽', 'Noto Emoji'],
  ['฿', 'Noto Sans Thai'],
  ['محمد بن ثابت', 'IBM Plex Sans Arabic'],
  ['דוד כהן', 'Noto Sans Hebrew'],
])('%s', (text, expectedFontName) => {
  test(`is drawn in ${expectedFontName}`, () => {
    expect(getFontNames(text)).toEqual([expectedFontName]);
  });

  test('is extractable', async () => {
    expect(await renderDescription(text)).toContain(text);
  });
});

test('falls back for U+202F and keeps the digits in Poppins', () => {
  expect(getFontNames('1\u202f000,00')).toEqual([
    'Poppins',
    'Noto Sans',
    'Poppins',
  ]);
});

test('composes decomposed accents', async () => {
  expect(await renderDescription('Nguye\u0302\u0303n')).toContain('Nguyễn');
});

test('replaces a character that no font covers with U+FFFD', async () => {
  expect(await renderDescription('a\u{13000}b')).toContain('a\ufffdb');
});

test('replaces a tab with a space', async () => {
  expect(await renderDescription('Copper\tpipe')).toContain('Copper pipe');
});

test("does not reuse an earlier document's Unicode mapping for a shared glyph", async () => {
  // Noto Sans SC maps U+2F00 and U+4E00 to one glyph.
  await renderTestPdf({lineItems: [createLineItem({description: '\u2f00'})]});

  expect(await renderDescription('\u4e00')).toContain('\u4e00');
});

test('orders the runs of a right-to-left line from its end', () => {
  expect(getVisualTexts('شارع 12', 'rtl')).toEqual(['12', 'شارع ']);
});

test('mirrors brackets in a right-to-left range', () => {
  expect(getVisualTexts('(دبي)', 'rtl')).toEqual(['(', 'دبي', ')']);
});

test("reverses Arabic digits to cancel fontkit's reversal", () => {
  expect(getVisualTexts('٣٤٥', 'ltr')).toEqual(['٥٤٣']);
});
