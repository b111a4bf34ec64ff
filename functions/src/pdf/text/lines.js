import {LineBreaker} from 'linebreak';
import {memoizeByArguments} from '../../../domain/memoize.js';
import {getDirection, getVisualRuns} from './bidi.js';
import {splitGraphemes} from './fonts.js';

const NEWLINE_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_PATTERN = /\p{Cc}/gu;
// Longer text never fits on a line and is not measured whole, because shaping
// time is quadratic in the length of an Arabic run.
const MAX_LINE_LENGTH = 300;

/** Returns `{runs, width}` for `text` on one line. */
export function measureLine(pdf, text, style, direction) {
  const {size, weight = 'regular', letterSpacing = 0} = style;
  const runs = [];
  let width = 0;
  for (const run of getVisualRuns(text, {weight, direction})) {
    const {font, features} = run;
    runs.push({text: run.text, font, features, offsetX: width});
    width += pdf
      .font(font, size)
      .widthOfString(run.text, {features, characterSpacing: letterSpacing});
  }
  return {runs, width};
}

export function drawLine(pdf, line, style, x, baselineY) {
  pdf.fillColor(style.color);
  for (const {text, font, features, offsetX} of line.runs) {
    pdf.font(font, style.size).text(text, x + offsetX, baselineY, {
      baseline: 'alphabetic',
      characterSpacing: style.letterSpacing,
      features,
      lineBreak: false,
    });
  }
}

function splitAtBreakOpportunities(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let start = 0;
  while (start < paragraph.length) {
    const end = breaker.nextBreak().position;
    words.push(paragraph.slice(start, end));
    start = end;
  }
  return words;
}

function wrapParagraph(pdf, paragraph, style, maxWidth) {
  const direction = getDirection(paragraph);
  const measureText = text => measureLine(pdf, text, style, direction);
  const unwrappedLine =
    paragraph.length <= MAX_LINE_LENGTH && measureText(paragraph);
  if (unwrappedLine && unwrappedLine.width <= maxWidth) {
    return [unwrappedLine];
  }

  const getWidth = memoizeByArguments(text => measureText(text).width);
  const getVisibleWidth = text => getWidth(text.trimEnd());
  const segments = splitAtBreakOpportunities(paragraph).flatMap(word =>
    word.length > MAX_LINE_LENGTH || getVisibleWidth(word) > maxWidth
      ? splitGraphemes(word)
      : word,
  );
  const lineTexts = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    if (lineWidth > 0 && lineWidth + getVisibleWidth(segment) > maxWidth) {
      lineTexts.push('');
      lineWidth = 0;
    }
    lineTexts[lineTexts.length - 1] += segment;
    lineWidth += getWidth(segment);
  }
  return lineTexts.map(text => measureText(text.trimEnd()));
}

/**
 * Returns the measured lines of `text`. pdfkit's own wrapping handles one font
 * and one direction. A word wider than `maxWidth` breaks between graphemes.
 */
export function wrapText(pdf, text, style, maxWidth) {
  return text
    .normalize()
    .split(NEWLINE_PATTERN)
    .flatMap(paragraph =>
      wrapParagraph(
        pdf,
        paragraph.replace(CONTROL_PATTERN, ' '),
        style,
        maxWidth,
      ),
    );
}
