import {NARROW_MEDIA, WIDE_MEDIA} from './documentCss.js';

const GRID_CSS = `
th, td { padding: 7px 8px; border: 1px solid var(--border); }
th { background: var(--tableFill); }
.line-summary { display: none; }
.final-row { font-size: 1.0625rem; }
.how-to-pay, .receipt { padding: 12px 14px; border: 1px solid var(--border); }
${NARROW_MEDIA} {
  th { font-size: 0.75rem; }
  td { font-size: 0.8125rem; }
  article:not(.long-amounts) .tax-exempt::after {
    content: 'No tax';
    display: block;
    color: var(--secondaryText);
    font-size: 0.75rem;
  }
  .long-amounts .quantity, .long-amounts .unit-price { display: none; }
  .long-amounts .line-summary { display: block; }
  .totals { width: fit-content; min-width: 68%; margin: 10px 0 0 auto; }
  .final-row { margin-top: 4px; padding-top: 6px; border-top: 2px solid var(--rule); }
}
${WIDE_MEDIA} {
  th, td { padding: 12px 14px; }
  .row { margin-top: -1px; padding: 8px 14px; border: 1px solid var(--border); }
  .final-row { padding-block: 12px; background: var(--tableFill); }
  .fees { padding: 0; border: 0; }
}
`;

const STRIPED_CSS = `
th, td { padding: 9px 12px; }
tbody tr:nth-child(odd) { background: var(--tableFill); }
td.description { font-weight: 500; }
td.amount { font-weight: 600; }
.line-summary { font-weight: 400; }
.totals { margin-top: 10px; }
.row { padding-inline: 12px; }
.final-row { margin-top: 10px; padding-block: 14px; background: var(--accent); font-size: 0.9375rem; }
.final-row small { display: block; font-size: 0.8125rem; font-weight: 400; }
.row.final-row dd { font-size: 1.5rem; font-weight: 700; }
${NARROW_MEDIA} {
  table { border-bottom: 2px solid var(--rule); }
  thead, .quantity, .unit-price { display: none; }
}
${WIDE_MEDIA} {
  th { border-bottom: 3px solid var(--rule); }
  td { padding-block: 14px; }
  .line-summary { display: none; }
  .row.final-row dd { font-size: 1.875rem; }
}
`;

const LIST_CSS = `
thead, .quantity, .unit-price, .taxable { display: none; }
td { padding: 10px 0; border-bottom: 1px solid var(--border); }
td.amount { padding-left: 16px; font-weight: 500; }
.summary { display: block; }
.totals { margin-top: 12px; }
${NARROW_MEDIA} {
  table { padding-block: 8px; border-block: 1px solid var(--border); border-collapse: separate; border-spacing: 0; }
  td { padding-block: 5px; border: 0; }
}
${WIDE_MEDIA} {
  tr:first-child td { padding-top: 0; }
  .final-row { margin-top: 12px; padding-top: 14px; border-top: 1px solid var(--border); }
}
`;

/** Styles the line items and the totals. Keyed by a template's `tableStyle`. */
export const TABLE_CSS = {grid: GRID_CSS, striped: STRIPED_CSS, list: LIST_CSS};
