import {BADGE_COLORS} from './templateStyles.js';

export const NARROW_MEDIA = '@media screen and (max-width: 679.98px)';
export const WIDE_MEDIA = '@media print, (min-width: 680px)';

const BADGE_CSS = Object.entries(BADGE_COLORS)
  .map(
    ([tone, {text, fill}]) =>
      `.badge-${tone} { color: ${text}; background: ${fill}; }`,
  )
  .join('\n');

/** The rules that every template shares. */
export const DOCUMENT_CSS = `
body { --gutter: 16px; color: var(--text); background: var(--paper); }
main { background: var(--paper); }
header, .content, footer { padding-inline: var(--gutter); }

.label {
  margin-bottom: 2px;
  color: var(--label);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.multiline { white-space: pre-line; }
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 1em;
  font-size: 0.75rem;
  font-weight: 600;
}
${BADGE_CSS}

.brand { display: flex; align-items: center; gap: 12px; }
.brand p { color: var(--headerSecondaryText); font-size: 0.75rem; }
.brand .business-name {
  color: var(--headerText);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.35;
}
.logo { flex: none; max-width: 96px; height: 44px; object-fit: contain; }

table { width: 100%; border-collapse: collapse; }
th, td { text-align: right; white-space: nowrap; }
th { font-size: 0.8125rem; }
.description { width: 100%; text-align: left; white-space: pre-line; }
.line-summary { display: block; color: var(--secondaryText); font-size: 0.75rem; }

.row { display: flex; align-items: center; justify-content: space-between; gap: 0 16px; padding-block: 3px; }
.row dt { color: var(--secondaryText); }
.row dd { flex: none; margin-left: auto; font-weight: 500; }
.row:last-child { flex-wrap: wrap; }
.row:last-child dt, .row:last-child dd { color: var(--text); font-weight: 600; }
.row small { display: none; }
.fees { margin-top: 14px; padding-top: 12px; border-top: 1px solid var(--border); }

.content { padding-bottom: 20px; }
.content section { margin-top: 20px; }
.content section p { color: var(--secondaryText); font-size: 0.8125rem; }
.signature { display: block; max-width: 240px; max-height: 90px; }
footer { padding-block: 16px 24px; color: var(--secondaryText); font-size: 0.75rem; }
address { font-style: normal; }

${NARROW_MEDIA} {
  .wide-only, .taxable, .detail-number, .detail-terms, .client .label { display: none; }
  .details, .client, .row { font-size: 0.8125rem; }
  .details dt, .details dd, .client-line { display: inline; }
  .client-line + .client-line::before { content: ', '; }
  .long-amounts td.amount { padding-inline: 6px; font-size: 0.8125rem; }
  footer { text-align: center; }
}
${WIDE_MEDIA} {
  body { --gutter: 56px; }
  .narrow-only { display: none; }
  .logo { max-width: 160px; height: 60px; }
  .brand .business-name { font-size: 1.25rem; }
  .summary { display: grid; grid-template: 'notes totals' / 1fr 1fr; gap: 0 32px; }
  .totals { grid-area: totals; }
  .notes { grid-area: notes; }
  .content { padding-bottom: 40px; }
  footer { display: flex; justify-content: space-between; gap: 32px; padding-block: 24px; }
  .closing { flex: none; }
  address { text-align: right; }
}
@media screen and (min-width: 860px) {
  body { padding-block: 32px; background: var(--page); }
  main { max-width: 816px; margin: auto; box-shadow: 0 2px 16px rgb(15 23 42 / 8%); }
}
@media print {
  html { font-size: 14px; }
  body { --gutter: 24px; }
  tr, .totals, .approval, footer { break-inside: avoid; }
  h2 { break-after: avoid; }
}
`;
