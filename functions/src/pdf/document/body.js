import {sumBy} from '../../../domain/collections.js';
import {createBox, createColumns, createStack} from '../layout/containers.js';
import {createLineItemTable} from './lineItems.js';
import {COLUMN_GAP} from './sections.js';
import {createTotals} from './totals.js';

const TOTALS_COLUMN_COUNT = 3;

function createSummaryColumns(sections, totals, columns) {
  return createColumns(
    [
      {content: createBox(createStack(sections, 12), {padding: [12, 0, 0]})},
      {
        content: totals,
        width: sumBy(
          columns.slice(-TOTALS_COLUMN_COUNT),
          column => column.width,
        ),
      },
    ],
    COLUMN_GAP,
  );
}

/**
 * Returns the line items and the totals. With `sideSections`, the totals span
 * the last columns of the table, and those sections fill the space beside them.
 */
export function createBody(view, styles, sideSections) {
  return (pdf, width) => {
    const {table, layout} = createLineItemTable(pdf, view, styles);
    const totals = createTotals(view, styles, layout.paddingX);
    return createStack([
      table,
      sideSections
        ? createSummaryColumns(sideSections, totals, layout.columns)
        : totals,
    ])(pdf, width);
  };
}
