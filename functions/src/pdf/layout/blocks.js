import {sumBy} from '../../../domain/collections.js';

// A block is measured content: `{height, draw(x, y), split(maxHeight)}`.
// `split` returns `[head, tail]`, where `head` fits in `maxHeight`, or null
// when no part fits. A block without `split` never crosses a page break.

const EMPTY_BLOCK = {height: 0, draw() {}};

/** Vertical space that a page break discards. */
export function createGapBlock(height) {
  return {...EMPTY_BLOCK, height, split: () => [EMPTY_BLOCK, EMPTY_BLOCK]};
}

export function stackBlocks(blocks) {
  return {
    height: sumBy(blocks, block => block.height),
    draw(x, y) {
      let blockY = y;
      for (const block of blocks) {
        block.draw(x, blockY);
        blockY += block.height;
      }
    },
    split(maxHeight) {
      let index = 0;
      let remainingHeight = maxHeight;
      while (
        index < blocks.length - 1 &&
        blocks[index].height <= remainingHeight
      ) {
        remainingHeight -= blocks[index].height;
        index += 1;
      }
      const headBlocks = blocks.slice(0, index);
      const tailBlocks = blocks.slice(index);
      const parts = blocks[index]?.split?.(remainingHeight);
      if (parts) {
        headBlocks.push(parts[0]);
        tailBlocks[0] = parts[1];
      }
      return headBlocks.length > 0
        ? [stackBlocks(headBlocks), stackBlocks(tailBlocks)]
        : null;
    },
  };
}

/** Aligns `blocks` at the top, each at its horizontal offset in `offsets`. */
export function alignBlocks(blocks, offsets) {
  return {
    height: Math.max(...blocks.map(block => block.height)),
    draw(x, y) {
      blocks.forEach((block, index) => block.draw(x + offsets[index], y));
    },
    split(maxHeight) {
      const parts = blocks.map(block =>
        block.height <= maxHeight
          ? [block, EMPTY_BLOCK]
          : block.split?.(maxHeight),
      );
      if (!parts.every(Boolean)) {
        return null;
      }
      const heads = parts.map(([head]) => head);
      const tails = parts.map(([, tail]) => tail);
      return [alignBlocks(heads, offsets), alignBlocks(tails, offsets)];
    },
  };
}

/**
 * Insets `block` and draws it between `drawBackground(x, y, height)` and
 * `drawBorder(x, y, height)`. Each part of a split block has its own frame.
 */
export function frameBlock(block, frame) {
  const {top, bottom = 0, left = 0, drawBackground, drawBorder} = frame;
  const height = top + block.height + bottom;
  return {
    height,
    draw(x, y) {
      drawBackground(x, y, height);
      block.draw(x + left, y + top);
      drawBorder?.(x, y, height);
    },
    split(maxHeight) {
      const parts = block.split?.(maxHeight - top - bottom);
      return parts ? parts.map(part => frameBlock(part, frame)) : null;
    },
  };
}

/** Splits `block` into one block per page. */
export function paginateBlock(block, pageHeight) {
  if (block.height <= pageHeight) {
    return [block];
  }
  const parts = block.split?.(pageHeight);
  if (!parts) {
    throw new Error(
      `block of height ${block.height} has no break within pageHeight ${pageHeight}`,
    );
  }
  return [parts[0], ...paginateBlock(parts[1], pageHeight)];
}
