import {drawLine, measureLine, wrapText} from '../text/lines.js';
import {stackBlocks} from './blocks.js';

const ALIGN_FACTORS = {left: 0, center: 0.5, right: 1};
const LINE_HEIGHT_FACTOR = 1.55;
// Half the cap height of Poppins, which centers capitals in the line.
const BASELINE_FACTOR = 0.35;

function createLineBlock(pdf, line, style, width) {
  const {size, align = 'left', link} = style;
  const height = style.lineHeight ?? size * LINE_HEIGHT_FACTOR;
  return {
    height,
    draw(x, y) {
      const lineX = x + (width - line.width) * ALIGN_FACTORS[align];
      drawLine(
        pdf,
        line,
        style,
        lineX,
        y + height / 2 + size * BASELINE_FACTOR,
      );
      if (link) {
        pdf.link(lineX, y, line.width, height, link);
      }
    },
  };
}

/**
 * Returns wrapping text, or null when `text` is empty. `style` is `{size,
 * color}` with optional `weight`, `align`, `lineHeight`, `letterSpacing`, `link`.
 */
export function createText(text, style) {
  if (!text) {
    return null;
  }
  return (pdf, width) =>
    stackBlocks(
      wrapText(pdf, text, style, width).map(line =>
        createLineBlock(pdf, line, style, width),
      ),
    );
}

/** Reduces the font size to fit, because a wrapped amount is easy to misread. */
export function createSingleLineText(text, style) {
  return (pdf, width) => {
    const line = measureLine(pdf, text, style);
    if (line.width <= width) {
      return createLineBlock(pdf, line, style, width);
    }
    const reducedStyle = {...style, size: (style.size * width) / line.width};
    return createLineBlock(
      pdf,
      measureLine(pdf, text, reducedStyle),
      reducedStyle,
      width,
    );
  };
}

/** Scales a PNG or JPEG to fit, or returns null when `image` is absent. */
export function createImage(image, {height, align}) {
  if (!image) {
    return null;
  }
  return (pdf, width) => ({
    height,
    draw: (x, y) =>
      pdf.image(image, x, y, {fit: [width, height], align, valign: 'center'}),
  });
}
