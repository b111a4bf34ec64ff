import {createRequire} from 'node:module';
import {openSync} from 'fontkit';
import {memoizeByArguments} from '../../../domain/memoize.js';

const FONT_VARIANTS = {
  light: '300Light',
  regular: '400Regular',
  semibold: '600SemiBold',
  bold: '700Bold',
};

// In order of preference. A family is opened only for text that matches its
// `pattern`, because the CJK files are 6 to 10 MB each.
const FONT_FAMILIES = [
  {packageName: 'poppins', name: 'Poppins', pattern: /./},
  {packageName: 'noto-sans', name: 'NotoSans', pattern: /./},
  // Noto Sans Arabic shares one glyph between letters that differ by dots, so
  // text extracted from it has wrong letters.
  {
    packageName: 'ibm-plex-sans-arabic',
    name: 'IBMPlexSansArabic',
    pattern: /\p{Script_Extensions=Arabic}/u,
  },
  {
    packageName: 'noto-sans-hebrew',
    name: 'NotoSansHebrew',
    pattern: /\p{Script=Hebrew}/u,
  },
  {
    packageName: 'noto-sans-thai',
    name: 'NotoSansThai',
    pattern: /[\p{Script=Thai}฿]/u,
  },
  {packageName: 'noto-emoji', name: 'NotoEmoji', pattern: /\p{Emoji}/u},
  {
    packageName: 'noto-sans-kr',
    name: 'NotoSansKR',
    pattern: /\p{Script=Hangul}/u,
  },
  {packageName: 'noto-sans-sc', name: 'NotoSansSC', pattern: /./},
];

// Poppins covers all of Latin-1.
const LATIN_1_PATTERN = /^[ -~\u00a0-\u00ff]*$/;
const TOKEN_PATTERN = /(\p{L}[\p{L}\p{M}]* *)|\P{L}+/gu;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/u;
const REPLACEMENT_CHARACTER = '\ufffd';

const {resolve: resolveModulePath} = createRequire(import.meta.url);
const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

// Documents share only the parsed font files. pdfkit keeps the glyph subset,
// the Unicode map and the shaped words in each document.
const loadFont = memoizeByArguments((packageName, name, weight) => {
  const variant = FONT_VARIANTS[weight];
  return openSync(
    resolveModulePath(
      `@expo-google-fonts/${packageName}/${variant}/${name}_${variant}.ttf`,
    ),
  );
});

export function splitGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);
}

/** Returns `{text, font}` for the first font that covers all of `text`, or null. */
function findFontRun(text, weight) {
  const codePoints = Array.from(text, character => character.codePointAt(0));
  for (const {packageName, name, pattern} of FONT_FAMILIES) {
    const font = pattern.test(text) && loadFont(packageName, name, weight);
    if (
      font &&
      codePoints.every(codePoint => font.hasGlyphForCodePoint(codePoint))
    ) {
      return {text, font};
    }
  }
  return null;
}

function getCharacterRuns(grapheme, weight) {
  return [...grapheme]
    .filter(character => !INVISIBLE_PATTERN.test(character))
    .map(
      character =>
        findFontRun(character, weight) ??
        findFontRun(REPLACEMENT_CHARACTER, weight),
    );
}

function getGraphemeRuns(token, weight) {
  return splitGraphemes(token).flatMap(
    grapheme =>
      findFontRun(grapheme, weight) ?? getCharacterRuns(grapheme, weight),
  );
}

function mergeAdjacentRuns(runs) {
  const mergedRuns = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.font === run.font) {
      previousRun.text += run.text;
    } else {
      mergedRuns.push(run);
    }
  }
  return mergedRuns;
}

/**
 * Splits `text` into `{text, font}` runs. A word stays in one font when any
 * font covers it. A character that no font covers becomes U+FFFD.
 */
export function splitFontRuns(text, weight) {
  if (LATIN_1_PATTERN.test(text)) {
    const [{packageName, name}] = FONT_FAMILIES;
    return [{text, font: loadFont(packageName, name, weight)}];
  }
  return mergeAdjacentRuns(
    [...text.matchAll(TOKEN_PATTERN)].flatMap(
      ([token, word]) =>
        (word && findFontRun(word, weight)) ?? getGraphemeRuns(token, weight),
    ),
  );
}
