import {MAX_BAR_FONT_SCALE, SIZES} from '~theme';

export const GUTTER_WIDTH = 52;
const MIN_COLUMN_WIDTH = 104;
const BLOCK_MARGIN = 3;
const LANE_INDENT_RATIO = 0.9;

/** Columns share the window's `width`, and scroll once they reach their minimum. */
export function getColumnWidth({width, fontScale}, columnCount) {
  return Math.max(
    MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE),
    (Math.min(width, SIZES.maxContentWidth) - GUTTER_WIDTH) / columnCount,
  );
}

/**
 * Returns the rectangle of `block` in the grid's content. Each lane reaches the
 * column's right edge and covers part of the lane before it.
 */
export function getBlockFrame(block, columnWidth) {
  const fullWidth = columnWidth - 2 * BLOCK_MARGIN;
  const indent =
    (block.laneIndex / block.laneCount) * fullWidth * LANE_INDENT_RATIO;
  return {
    left: block.columnIndex * columnWidth + BLOCK_MARGIN + indent,
    top: block.top + BLOCK_MARGIN / 2,
    width: fullWidth - indent,
    height: block.height - BLOCK_MARGIN,
  };
}
