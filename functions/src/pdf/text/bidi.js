import createBidi from 'bidi-js';
import {splitFontRuns, splitGraphemes} from './fonts.js';

const RTL_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu;

const bidi = createBidi();

/** Returns the base direction, `'ltr'` or `'rtl'`, for the lines of `paragraph`. */
export function getDirection(paragraph) {
  const isRightToLeft =
    RTL_SCRIPT_PATTERN.test(paragraph) &&
    bidi.getEmbeddingLevels(paragraph).paragraphs[0].level === 1;
  return isRightToLeft ? 'rtl' : 'ltr';
}

/** Returns the ranges of `line` that have one embedding level, left to right. */
function getLevelRanges(line, direction) {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const ranges = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index];
    const range = ranges.at(-1);
    if (range?.level === level) {
      range.start = Math.min(range.start, index);
      range.end = Math.max(range.end, index + 1);
    } else {
      ranges.push({level, start: index, end: index + 1});
    }
  }
  return ranges;
}

function mirrorText(text) {
  return Array.from(
    text,
    character => bidi.getMirroredCharacter(character) ?? character,
  ).join('');
}

// fontkit reverses a run by its script, not by its level. Arabic digits
// (left to right) and punctuation between Arabic words need the opposite.
function orientRun({text, font}, isRightToLeft) {
  const hasRtlScript = RTL_SCRIPT_PATTERN.test(text);
  return {
    font,
    text:
      hasRtlScript === isRightToLeft
        ? text
        : splitGraphemes(text).reverse().join(''),
    // With `features`, pdfkit shapes the whole run instead of word by word.
    // PDF readers extract the letters of a ligature in reverse order.
    features: hasRtlScript ? {liga: false} : undefined,
  };
}

/** Splits `line` into `{text, font, features}` runs in drawing order. */
export function getVisualRuns(line, {weight, direction}) {
  if (!RTL_SCRIPT_PATTERN.test(line)) {
    return splitFontRuns(line, weight);
  }
  return getLevelRanges(line, direction).flatMap(({level, start, end}) => {
    const isRightToLeft = level % 2 === 1;
    const text = line.slice(start, end).replace(BIDI_CONTROL_PATTERN, '');
    const runs = isRightToLeft
      ? splitFontRuns(mirrorText(text), weight).reverse()
      : splitFontRuns(text, weight);
    return runs.map(run => orientRun(run, isRightToLeft));
  });
}
