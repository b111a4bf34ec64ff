// A painter is a function `(pdf, {x, y, width, height})` for a box or a row.
import {getColumnBounds} from './containers.js';

const LINE_WIDTH = 0.75;

export function createFillPainter(color, radius = 0) {
  return (pdf, {x, y, width, height}) => {
    const path =
      radius > 0
        ? pdf.roundedRect(x, y, width, height, radius)
        : pdf.rect(x, y, width, height);
    path.fill(color);
  };
}

export function createTopRulePainter(color) {
  return (pdf, {x, y, width}) =>
    pdf.rect(x, y - LINE_WIDTH / 2, width, LINE_WIDTH).fill(color);
}

export function createBottomRulePainter(color, thickness = LINE_WIDTH) {
  return (pdf, {x, y, width, height}) =>
    pdf.rect(x, y + height - thickness, width, thickness).fill(color);
}

/** Strokes the outline, and the lines between `columns`. */
export function createBorderPainter(color, columns = []) {
  return (pdf, {x, y, width, height}) => {
    pdf.lineWidth(LINE_WIDTH).strokeColor(color).rect(x, y, width, height);
    for (const {offset} of getColumnBounds(columns, width).slice(1)) {
      pdf.moveTo(x + offset, y).lineTo(x + offset, y + height);
    }
    pdf.stroke();
  };
}
