import {formatDate} from '../../domain/dates/format.js';
import {getPaperSize} from '../../domain/documents/buildDocumentView.js';
import {getBalanceDue} from '../../domain/invoices/status.js';
import {formatMoney} from '../../domain/money/format.js';
import {formatDateRange} from '../../domain/reports/dateRanges.js';
import {
  listReconciliationRows,
  listYearTotals,
} from '../../domain/reports/yearSummary.js';
import {PAYMENT_METHOD_LABELS} from '../../domain/schemas/payment.js';
import {
  PALETTE,
  TEMPLATE_STYLES,
} from '../../domain/templates/templateStyles.js';
import {joinDetails} from '../../domain/text.js';
import {
  avoidPageBreak,
  createBox,
  createColumns,
  createStack,
} from '../pdf/layout/containers.js';
import {createSingleLineText, createText} from '../pdf/layout/content.js';
import {
  createBottomRulePainter,
  createFillPainter,
} from '../pdf/layout/painters.js';
import {createHeaderRow, createRow, createTable} from '../pdf/layout/table.js';
import {renderPdf} from '../pdf/renderPdf.js';
import {alignTextRight, createTextStyles} from '../pdf/text/textStyles.js';

const STYLES = createTextStyles(TEMPLATE_STYLES.A.colors);
const TITLE_STYLE = {...STYLES.strong, size: 20, lineHeight: 30};
const TOTAL_STYLE = {...STYLES.strong, size: 13, lineHeight: 20};

const BASIS_TEXT =
  'Revenue is payments received, including tax, by payment date, less reversals and refunds. It excludes client fees, and the card processor’s fees are not deducted. Invoiced amounts are by issue date. Void invoices are left out. The year-start balance reflects corrections made since an earlier year was closed.';

function createTotalTile({label, amount}, business) {
  return createBox(
    createStack([
      createText(label, STYLES.small),
      createSingleLineText(formatMoney(amount, business), TOTAL_STYLE),
    ]),
    {padding: [10], paint: createFillPainter(PALETTE.band, 6)},
  );
}

/** `rows` are `{label, amount}`. */
function createAmountTable(
  {title, rows, totalLabel = 'Total', total},
  business,
) {
  const createLayout = style => ({
    paddingX: 8,
    paddingY: 3.5,
    columns: [
      {key: 'label', title, style},
      {
        key: 'amount',
        title: 'Amount',
        width: 104,
        style: alignTextRight(style),
      },
    ],
  });
  const formatRow = ({label, amount}) => ({
    label,
    amount: formatMoney(amount, business),
  });
  const layout = createLayout(STYLES.body);

  return avoidPageBreak(
    createStack([
      createTable({
        ...layout,
        header: createHeaderRow({
          ...layout,
          textStyle: STYLES.strong,
          paint: createBottomRulePainter(PALETTE.navy, 1.5),
        }),
        rows: rows.map(formatRow),
        paintRow: createBottomRulePainter(PALETTE.border),
      }),
      createRow(formatRow({label: totalLabel, amount: total}), {
        ...createLayout(STYLES.strong),
        paint: createFillPainter(PALETTE.band),
      }),
    ]),
  );
}

function listTables(summary, business) {
  return [
    {
      title: 'Revenue by month',
      rows: summary.months.map(({range, amount}) => ({
        label: formatDate(range.startDate, business, 'longMonth'),
        amount,
      })),
      total: summary.revenue,
    },
    {
      title: 'Revenue by method',
      rows: summary.methods.map(({method, amount}) => ({
        label: PAYMENT_METHOD_LABELS[method],
        amount,
      })),
      total: summary.revenue,
    },
    {
      title: 'Reconciliation',
      rows: listReconciliationRows(summary),
      totalLabel: 'Unpaid at year end',
      total: summary.outstandingAmount,
    },
    {
      title: `Unpaid balances on ${formatDate(summary.range.endDate, business)}`,
      rows: summary.unpaidInvoices.map(invoice => ({
        label: joinDetails(
          invoice.number,
          invoice.snapshot.client.name,
          `due ${formatDate(invoice.dueDate, business)}`,
        ),
        amount: getBalanceDue(invoice),
      })),
      total: summary.outstandingAmount,
    },
  ];
}

/** `summary` comes from `summarizeYear`. */
export function renderYearSummaryPdf({summary, business, today}) {
  const title = `Revenue summary ${summary.year}`;
  const details = joinDetails(
    formatDateRange(summary.range, business),
    business.currency,
    `Closed ${formatDate(today, business)}`,
  );
  const totalTiles = listYearTotals(summary).map(total => ({
    content: createTotalTile(total, business),
  }));
  const [monthTable, methodTable, reconciliationTable, unpaidTable] =
    listTables(summary, business).map(table =>
      createAmountTable(table, business),
    );
  const basisNote = createBox(createText(BASIS_TEXT, STYLES.small), {
    padding: [16, 8, 0],
  });

  return renderPdf({
    title,
    author: business.name,
    paperSize: getPaperSize(business),
    margins: {top: 48, right: 48, bottom: 68, left: 48},
    content: createStack(
      [
        createStack([
          createText(title, TITLE_STYLE),
          createText(
            joinDetails(business.name, business.taxNumber),
            STYLES.strong,
          ),
          createText(details, STYLES.secondary),
        ]),
        createColumns(totalTiles, 8),
        createColumns(
          [
            {content: monthTable},
            {content: createStack([methodTable, basisNote])},
          ],
          24,
        ),
        reconciliationTable,
        unpaidTable,
      ],
      20,
    ),
    createFooter: pageLabel =>
      createBox(createText(joinDetails(title, pageLabel), STYLES.small), {
        padding: [0, 0, 32],
      }),
  });
}
