import {NARROW_MEDIA} from '../../../domain/templates/documentCss.js';
import {renderTemplate} from '../../../domain/templates/renderTemplate.js';
import {describePaymentNotice} from './describePaymentNotice.js';

// On a phone the form stays in view while the invoice scrolls, unless a notice precedes it.
const HEAD_TEMPLATE = `
<style nonce="{{styleNonce}}">
#notice { scroll-margin-top: 16px; }
#pay { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; }
#pay .row { margin: 0; padding: 3px 0; border: 0; font-size: 0.875rem; }
#pay .row:last-child { margin-top: 6px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 1rem; }
#pay p { color: var(--secondaryText); font-size: 0.75rem; text-align: center; }
${NARROW_MEDIA} and (min-height: 600px) {
  .panel:has(#pay:first-child) { display: contents; }
  #pay:first-child { position: sticky; bottom: 0; padding: 12px var(--gutter); border-top: 1px solid var(--border); background: var(--panel); }
  #pay:first-child + .button { margin: 16px var(--gutter); }
}
</style>
{{#onlineCharge}}<script src="{{assetUrl}}/payInvoice.js" type="module"></script>{{/onlineCharge}}`;

const PANEL_TEMPLATE = `
{{#notice}}
<div id="notice" class="notice notice-{{tone}}" role="status">
  <h2>{{title}}</h2>
  <p>{{message}}</p>
</div>
{{#isAwaitingResult}}<a class="button primary" href="{{publicUrl}}/return">Check again</a>{{/isAwaitingResult}}
{{/notice}}
{{#charge}}
<form id="pay" action="{{publicUrl}}/checkout" method="post">
  {{#rows.length}}
  <dl>{{#rows}}<div class="row"><dt>{{label}}</dt> <dd>{{value}}</dd></div>{{/rows}}</dl>
  {{/rows.length}}
  <input name="expectedTotal" type="hidden" value="{{total}}">
  <button class="button primary">
    <svg viewBox="0 0 24 24" aria-hidden="true"><rect x="4" y="11" width="16" height="10" rx="2"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/></svg>
    {{verb}} {{totalText}}
  </button>
  <p>Opens a secure card checkout by Stripe.</p>
</form>
{{/charge}}`;

/** Renders the Pay form, and the state of a payment that the client has started. */
export function renderInvoiceActions(
  {publicUrl, onlineCharge},
  {document: invoice, noticeName, assetUrl, styleNonce},
) {
  const notice = describePaymentNotice(invoice, noticeName);
  return {
    headHtml: renderTemplate(HEAD_TEMPLATE, {
      assetUrl,
      styleNonce,
      onlineCharge,
    }),
    panelHtml: renderTemplate(PANEL_TEMPLATE, {
      publicUrl,
      notice,
      charge: notice?.isAwaitingResult ? null : onlineCharge,
      verb: notice?.isRetryable ? 'Retry paying' : 'Pay',
    }),
  };
}
