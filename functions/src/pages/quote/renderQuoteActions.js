import {
  EMPTY_SIGNATURE_MESSAGE,
  EMPTY_SIGNER_NAME_MESSAGE,
} from '../../../domain/schemas/signature.js';
import {renderTemplate} from '../../../domain/templates/renderTemplate.js';
import {QUOTE_ACTIONS_CSS} from './quoteActionsCss.js';

export const EMPTY_REASON_MESSAGE = 'Tell us why, in a few words';

const HEAD_TEMPLATE = `
<style nonce="{{styleNonce}}">{{{css}}}</style>
{{^outcome}}
<script src="{{assetUrl}}/signature_pad/signature_pad.umd.min.js" defer></script>
<script src="{{assetUrl}}/quoteReply.js" type="module"></script>
{{/outcome}}`;

const REQUEST_ERROR = `
<div class="notice notice-red request-error" hidden>
  <p role="alert"></p>
  <button class="button reload" type="button">Show latest quote</button>
</div>`;

// The script enables the buttons, which do nothing useful until it has run.
const APPROVE_FORM = `
<form id="approve" action="{{publicUrl}}/approve" method="post" novalidate>
  <h2>Approve this quote</h2>
  {{#isRevised}}<p>This revised quote replaces the earlier version.</p>{{/isRevised}}
  <noscript><p>Turn on JavaScript in your browser to approve or decline.</p></noscript>
  <input name="revision" type="hidden" value="{{revision}}">
  <div>
    <label for="name">Your full name</label>
    <input id="name" name="name" autocomplete="name" autocapitalize="words" dir="auto" required aria-describedby="name-error" data-empty-message="${EMPTY_SIGNER_NAME_MESSAGE}">
    <p id="name-error" class="field-error" aria-live="polite"></p>
  </div>
  <div>
    <p id="signature-label">Draw your signature</p>
    <div id="signature" role="group" tabindex="-1" aria-labelledby="signature-label" aria-describedby="signature-error" data-empty-message="${EMPTY_SIGNATURE_MESSAGE}">
      <canvas role="img" aria-label="Signature pad. Sign with a finger or a mouse."></canvas>
      <button type="button" aria-label="Clear signature" disabled>Clear</button>
      <input name="signature" type="hidden">
    </div>
    <p id="signature-error" class="field-error" aria-live="polite"></p>
  </div>
  ${REQUEST_ERROR}
  <div class="buttons">
    <button class="button" type="button" data-opens="decline" disabled>Decline</button>
    <button class="button primary" disabled>Approve {{finalRow.value}}</button>
  </div>
</form>`;

const DECLINE_FORM = `
<form id="decline" action="{{publicUrl}}/decline" method="post" novalidate hidden>
  <h2>Decline this quote</h2>
  <input name="revision" type="hidden" value="{{revision}}">
  <div>
    <label for="reason">Your reason</label>
    <textarea id="reason" name="reason" rows="4" dir="auto" required placeholder="Price, timing, or something you’d like changed" aria-describedby="reason-error" data-empty-message="${EMPTY_REASON_MESSAGE}"></textarea>
    <p id="reason-error" class="field-error" aria-live="polite"></p>
  </div>
  ${REQUEST_ERROR}
  <div class="buttons">
    <button class="button" type="button" data-opens="approve" disabled>Back</button>
    <button class="button primary" disabled>Decline quote</button>
  </div>
</form>`;

const PANEL_TEMPLATE = `
{{#outcome}}
<div id="outcome" class="notice notice-{{badge.tone}}">
  <h2>{{title}}</h2>
  {{#paragraphs}}<p class="multiline">{{.}}</p>{{/paragraphs}}
</div>
{{/outcome}}
{{^outcome}}${APPROVE_FORM}${DECLINE_FORM}{{/outcome}}`;

/** Returns null while the quote awaits a reply. */
function describeOutcome({status, approval, business}, {declineReason}) {
  if (approval) {
    return {
      title: 'Quote approved',
      paragraphs: [
        `Thank you. ${business.name} has your approval and will be in touch.`,
      ],
    };
  }
  if (status === 'declined') {
    return {
      title: 'Quote declined',
      paragraphs: [
        `Your reason: ${declineReason}`,
        `Changed your mind? Ask ${business.name} to send it again.`,
      ],
    };
  }
  if (status === 'expired') {
    return {
      title: 'This quote has expired',
      paragraphs: [`Ask ${business.name} for an up-to-date quote.`],
    };
  }
  return null;
}

/** Renders the reply forms, or the outcome that has replaced them. */
export function renderQuoteActions(
  view,
  {document: quote, assetUrl, styleNonce},
) {
  const outcome = describeOutcome(view, quote);
  return {
    headHtml: renderTemplate(HEAD_TEMPLATE, {
      outcome,
      assetUrl,
      styleNonce,
      css: QUOTE_ACTIONS_CSS,
    }),
    panelHtml: renderTemplate(PANEL_TEMPLATE, {
      ...view,
      outcome,
      revision: quote.revision,
      isRevised: quote.revision > 1,
    }),
  };
}
