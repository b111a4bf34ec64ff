import {createBox, createStack} from '../layout/containers.js';
import {createText} from '../layout/content.js';
import {
  createBorderPainter,
  createBottomRulePainter,
  createFillPainter,
  createTopRulePainter,
} from '../layout/painters.js';
import {createHeaderRow, createTable, fitColumns} from '../layout/table.js';
import {alignTextRight} from '../text/textStyles.js';

function getColumnLayout(pdf, view, styles, outerStyle) {
  const valueStyle = alignTextRight(styles.body);
  const layout = {
    rows: view.lineItems,
    paddingX: 10,
    paddingY: styles.isCompact ? 3 : 9.5,
    columns: [
      {key: 'description', title: 'Description', style: outerStyle},
      {key: 'quantity', title: 'Qty', width: 46, style: valueStyle},
      {key: 'unitPrice', title: 'Unit price', width: 80, style: valueStyle},
      view.hasTax && {
        key: 'taxable',
        title: 'Taxable',
        width: 66,
        style: valueStyle,
      },
      {
        key: 'amount',
        title: 'Amount',
        width: 84,
        style: alignTextRight(outerStyle),
      },
    ].filter(Boolean),
  };
  return {...layout, columns: fitColumns(pdf, layout)};
}

function createHeader({columns, paddingX}, styles, paint) {
  return createHeaderRow({
    columns,
    paddingX,
    paddingY: 7,
    textStyle: styles.strong,
    paint,
  });
}

function createGridTable(pdf, view, styles) {
  const {border, tableFill} = view.template.colors;
  const layout = getColumnLayout(pdf, view, styles, styles.body);
  const table = createTable({
    ...layout,
    header: createHeader(layout, styles, createFillPainter(tableFill)),
    paintRow: createTopRulePainter(border),
  });
  return {
    layout,
    table: createBox(table, {
      paintBorder: createBorderPainter(border, layout.columns),
    }),
  };
}

function createStripedTable(pdf, view, styles) {
  const {rule, tableFill} = view.template.colors;
  const layout = getColumnLayout(pdf, view, styles, styles.strong);
  const paintStripe = createFillPainter(tableFill);
  return {
    layout,
    table: createTable({
      ...layout,
      header: createHeader(layout, styles, createBottomRulePainter(rule, 2.5)),
      paintRow: (_, bounds, rowIndex) =>
        rowIndex % 2 === 1 && paintStripe(pdf, bounds),
    }),
  };
}

function createListTable(pdf, view, styles) {
  const layout = {
    rows: view.lineItems.map(({description, summary, amount}) => ({
      item: createBox(
        createStack([
          createText(description, styles.body),
          createText(summary, styles.small),
        ]),
        {padding: [0, 16, 0, 0]},
      ),
      amount,
    })),
    paddingX: 0,
    paddingY: styles.isCompact ? 2.5 : 7.5,
    paintRow: createBottomRulePainter(view.template.colors.border),
    columns: [
      {key: 'item'},
      {
        key: 'amount',
        width: 60,
        style: {
          ...alignTextRight(styles.body),
          lineHeight: styles.body.lineHeight + styles.small.lineHeight,
        },
      },
    ],
  };
  const columns = fitColumns(pdf, layout);
  return {layout, table: createTable({...layout, columns})};
}

const TABLE_FACTORIES = {
  grid: createGridTable,
  striped: createStripedTable,
  list: createListTable,
};

/** Returns the `table` element, and its `layout` for aligning the totals. */
export function createLineItemTable(pdf, view, styles) {
  return TABLE_FACTORIES[view.template.tableStyle](pdf, view, styles);
}
