import {WIDE_MEDIA} from '../../domain/templates/documentCss.js';
import {renderDocumentHtml} from '../../domain/templates/renderDocumentHtml.js';
import {renderTemplate} from '../../domain/templates/renderTemplate.js';
import {BADGE_COLORS} from '../../domain/templates/templateStyles.js';
import {createFontFaceCss} from './fonts.js';

const NOTICE_CSS = Object.entries(BADGE_COLORS)
  .map(
    ([tone, {text, fill}]) =>
      `.notice-${tone} { --tone: ${text}; background: ${fill}; }`,
  )
  .join('\n');

const HEAD_TEMPLATE = `
<style nonce="{{styleNonce}}">
{{{fontFaceCss}}}
.panel { display: grid; grid-template-columns: minmax(0, 440px); justify-content: center; gap: 12px; padding: 16px var(--gutter); border-top: 1px solid var(--page); background: var(--panel); }
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 51px;
  padding: 8px 24px;
  border: 1px solid var(--navy);
  border-radius: 8px;
  color: var(--navy);
  background: var(--paper);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.button:hover, .button:active { background: var(--band); }
.button:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
.button svg { flex: none; width: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.button.primary { color: var(--paper); background: var(--navy); }
button { font-family: inherit; cursor: pointer; }
.primary:hover, button:active { opacity: 0.85; }
[aria-busy] .button.primary { color: transparent; }
[aria-busy] .primary::before { content: ''; position: absolute; width: 18px; height: 18px; border: 2px solid var(--paper); border-right-color: transparent; border-radius: 50%; animation: spin 1s linear infinite; }
@keyframes spin { to { rotate: 1turn; } }
.panel h2 { font-size: 1.0625rem; }
.notice { display: grid; gap: 8px; padding: 14px 16px; border-radius: 8px; }
.notice h2, .notice [role='alert'] { color: var(--tone); }
${NOTICE_CSS}
${WIDE_MEDIA} { .panel { margin: 0 var(--gutter) 32px; border: 0; border-radius: 14px; } }
@media print { .panel { display: none; } }
</style>
<link rel="icon" href="{{#logo}}{{.}}{{/logo}}{{^logo}}data:,{{/logo}}">
{{#shouldReportView}}
<script src="{{assetUrl}}/reportView.js" data-url="{{publicUrl}}/viewed" defer></script>
{{/shouldReportView}}
{{{actions.headHtml}}}`;

const PANEL_TEMPLATE = `
<section class="panel" aria-label="Actions">
  {{{actions.panelHtml}}}
  {{#lacksPaymentInstructions}}
  <p>To arrange payment, contact {{business.name}}.</p>
  {{/lacksPaymentInstructions}}
  <a class="button" href="{{publicUrl}}/pdf">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 3v12m-5-5 5 5 5-5M4 15v5h16v-5"/></svg>
    Download PDF
  </a>
</section>`;

export function renderDocumentPage(
  view,
  {assetUrl, styleNonce, shouldReportView, actions},
) {
  return renderDocumentHtml(view, {
    styleNonce,
    headHtml: renderTemplate(HEAD_TEMPLATE, {
      assetUrl,
      styleNonce,
      shouldReportView,
      actions,
      fontFaceCss: createFontFaceCss(assetUrl),
      logo: view.business.logo,
      publicUrl: view.publicUrl,
    }),
    panelHtml: renderTemplate(PANEL_TEMPLATE, {
      ...view,
      actions,
      lacksPaymentInstructions:
        !view.onlineCharge && view.howToPay?.lines.length === 0,
    }),
  });
}
