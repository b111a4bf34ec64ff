// An element is a function `(pdf, width) => block`. Containers accept a falsy
// child, so that an absent section needs no branch at the call site.
import {
  alignBlocks,
  createGapBlock,
  frameBlock,
  stackBlocks,
} from './blocks.js';

// About four lines of text, so that a heading never ends a page.
const MIN_HEAD_HEIGHT = 64;

/** Returns null when every child is falsy. */
export function createStack(children, gap = 0) {
  const elements = children.filter(Boolean);
  if (elements.length === 0) {
    return null;
  }
  return (pdf, width) =>
    stackBlocks(
      elements.flatMap((element, index) =>
        index > 0 && gap > 0
          ? [createGapBlock(gap), element(pdf, width)]
          : element(pdf, width),
      ),
    );
}

/** Returns `{offset, width}` per column. Columns without `width` share the rest. */
export function getColumnBounds(columns, totalWidth, gap = 0) {
  const fixedWidth = columns.reduce(
    (sum, {width = 0}) => sum + width + gap,
    -gap,
  );
  const flexibleCount = columns.filter(column => !column.width).length;
  let nextOffset = 0;
  return columns.map(({width = (totalWidth - fixedWidth) / flexibleCount}) => {
    const offset = nextOffset;
    nextOffset += width + gap;
    return {offset, width};
  });
}

/** Each of `columns` is `{content, width}`. */
export function createColumns(columns, gap) {
  return (pdf, width) => {
    const bounds = getColumnBounds(columns, width, gap);
    return alignBlocks(
      columns.map(({content}, index) =>
        content ? content(pdf, bounds[index].width) : createGapBlock(0),
      ),
      bounds.map(({offset}) => offset),
    );
  };
}

/**
 * `padding` is in CSS order. `paint` draws behind `child` and `paintBorder`
 * over it. Both receive `(pdf, {x, y, width, height})`.
 */
export function createBox(child, {padding = [0], paint, paintBorder}) {
  const [top, right = top, bottom = top, left = right] = padding;
  if (!child) {
    return null;
  }
  return (pdf, width) =>
    frameBlock(child(pdf, width - left - right), {
      top,
      bottom,
      left,
      drawBackground: (x, y, height) => paint?.(pdf, {x, y, width, height}),
      drawBorder: (x, y, height) => paintBorder?.(pdf, {x, y, width, height}),
    });
}

export function centerElementVertically(child, minHeight) {
  return (pdf, width) => {
    const block = child(pdf, width);
    const margin = createGapBlock(Math.max(0, minHeight - block.height) / 2);
    return stackBlocks([margin, block, margin]);
  };
}

/** Moves `child` to the next page whole, unless it is taller than `maxHeight`. */
export function avoidPageBreak(child, maxHeight = 160) {
  return (pdf, width) => {
    const block = child(pdf, width);
    return {
      ...block,
      split: headHeight =>
        block.height > maxHeight && headHeight >= MIN_HEAD_HEIGHT
          ? block.split(headHeight)
          : null,
    };
  };
}

/** Returns `child` when it fits on one page, otherwise `fallback`. */
export function preferSinglePage(child, fallback) {
  return (pdf, width) => {
    const block = child(pdf, width);
    return pdf.page.margins.top + block.height <= pdf.page.maxY()
      ? block
      : fallback(pdf, width);
  };
}

/** `child` must be the last element on its page. */
export function alignToPageBottom(child) {
  if (!child) {
    return null;
  }
  return (pdf, width) => {
    const {height, draw} = child(pdf, width);
    return {height, draw: x => draw(x, pdf.page.maxY() - height)};
  };
}
