import {avoidPageBreak, createBox, createStack} from '../layout/containers.js';
import {createSingleLineText, createText} from '../layout/content.js';
import {
  createBorderPainter,
  createFillPainter,
  createTopRulePainter,
} from '../layout/painters.js';
import {createTable, fitColumns} from '../layout/table.js';
import {alignTextRight} from '../text/textStyles.js';

// Only an invoice with dozens of payments has totals that fill a page.
const MAX_UNSPLIT_HEIGHT = 620;

/** Returns a table of `{label, value}` rows. */
function createAmountRows(rows, labelStyle, valueStyle, options) {
  const layout = {
    ...options,
    rows,
    columns: [
      {key: 'label', style: labelStyle},
      {key: 'value', width: 60, style: alignTextRight(valueStyle)},
    ],
  };
  return (pdf, width) =>
    createTable({...layout, columns: fitColumns(pdf, layout)})(pdf, width);
}

function createGridTotals({totalRows, finalRow, template}, styles, paddingX) {
  const {border, tableFill} = template.colors;
  const paintRow = createTopRulePainter(border);
  const finalStyle = {...styles.strong, size: 11.5};
  return createBox(
    createStack([
      createAmountRows(totalRows, styles.secondary, styles.body, {
        paddingX,
        paddingY: 4.5,
        paintRow,
      }),
      createBox(
        createAmountRows([finalRow], finalStyle, finalStyle, {
          paddingX,
          paddingY: 10,
          paintRow,
        }),
        {
          paint: createFillPainter(tableFill),
        },
      ),
    ]),
    {paintBorder: createBorderPainter(border)},
  );
}

function createStripedTotals(
  {totalRows, finalRow, template},
  styles,
  paddingX,
) {
  const style = alignTextRight(styles.strong);
  const label = `${finalRow.label} ${finalRow.caption}`.trim().toUpperCase();
  return createStack([
    createBox(
      createAmountRows(totalRows, styles.secondary, styles.strong, {
        paddingX,
        paddingY: 3,
      }),
      {
        padding: styles.isCompact ? [6, 0] : [12, 0, 10],
      },
    ),
    avoidPageBreak(
      createBox(
        createStack([
          createText(label, {...style, size: 9}),
          createSingleLineText(finalRow.value, {
            ...style,
            ...(styles.isCompact
              ? {size: 24, lineHeight: 30}
              : {size: 32, lineHeight: 40}),
            weight: 'bold',
          }),
        ]),
        {
          padding: styles.isCompact ? [9, paddingX, 6] : [16, paddingX, 12],
          paint: createFillPainter(template.colors.accent),
        },
      ),
    ),
  ]);
}

function createListTotals({totalRows, finalRow, template}, styles, paddingX) {
  return createStack([
    createBox(
      createAmountRows(totalRows, styles.secondary, styles.body, {
        paddingX,
        paddingY: 3,
      }),
      {
        padding: [styles.isCompact ? 4 : 10, 0],
      },
    ),
    createAmountRows([finalRow], styles.strong, styles.strong, {
      paddingX,
      paddingY: styles.isCompact ? 6 : 10,
      paintRow: createTopRulePainter(template.colors.border),
    }),
  ]);
}

const TOTALS_FACTORIES = {
  grid: createGridTotals,
  striped: createStripedTotals,
  list: createListTotals,
};

/** `paddingX` is that of the line items, so that all amounts align. */
export function createTotals(view, styles, paddingX) {
  const {feeRows, template} = view;
  return avoidPageBreak(
    createStack(
      [
        TOTALS_FACTORIES[template.tableStyle](view, styles, paddingX),
        feeRows.length > 0 &&
          createAmountRows(feeRows, styles.small, styles.small, {
            paddingX,
            paddingY: 1,
          }),
      ],
      8,
    ),
    MAX_UNSPLIT_HEIGHT,
  );
}
