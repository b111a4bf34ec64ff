import {measureLine} from '../text/lines.js';
import {frameBlock, stackBlocks} from './blocks.js';
import {avoidPageBreak, createBox, createColumns} from './containers.js';
import {createSingleLineText, createText} from './content.js';

/** Widens each column that has a `width` to its widest value. */
export function fitColumns(pdf, {columns, rows, paddingX}) {
  return columns.map(column => {
    if (!column.width) {
      return column;
    }
    const valueWidth = rows.reduce(
      (maxWidth, row) =>
        Math.max(
          maxWidth,
          measureLine(pdf, row[column.key], column.style).width,
        ),
      0,
    );
    return {
      ...column,
      width: Math.max(column.width, Math.ceil(valueWidth) + 2 * paddingX),
    };
  });
}

function createCell(value, {width, style}) {
  if (typeof value !== 'string') {
    return value;
  }
  return width ? createSingleLineText(value, style) : createText(value, style);
}

/**
 * A column is `{key, style, width}`, and `row[key]` is a string or an element.
 * A string wraps only in a column without `width`.
 */
export function createRow(row, {columns, paddingX, paddingY, paint}) {
  const cells = columns.map(column => ({
    width: column.width && column.width - 2 * paddingX,
    content: createCell(row[column.key], column),
  }));
  return avoidPageBreak(
    createBox(createColumns(cells, 2 * paddingX), {
      padding: [paddingY, paddingX],
      paint,
    }),
  );
}

/** Returns a row of each column's `title`, in `textStyle`. */
export function createHeaderRow({columns, textStyle, ...rowOptions}) {
  return createRow(
    Object.fromEntries(columns.map(({key, title}) => [key, title])),
    {
      ...rowOptions,
      columns: columns.map(column => ({
        ...column,
        style: {...column.style, ...textStyle},
      })),
    },
  );
}

/**
 * The optional `header` element repeats on every page of the table.
 * `paintRow(pdf, bounds, rowIndex)` draws behind a row.
 */
export function createTable({header, rows, paintRow, ...rowOptions}) {
  return (pdf, width) => {
    const headerBlock = header?.(pdf, width);
    const rowBlocks = rows.map((row, rowIndex) => {
      const paint = (_, bounds) => paintRow?.(pdf, bounds, rowIndex);
      return createRow(row, {...rowOptions, paint})(pdf, width);
    });
    return frameBlock(stackBlocks(rowBlocks), {
      top: headerBlock?.height ?? 0,
      drawBackground: (x, y) => headerBlock?.draw(x, y),
    });
  };
}
