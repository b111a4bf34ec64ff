import {BADGE_COLORS} from '../../../domain/templates/templateStyles.js';

const NOTICE_CSS = Object.entries(BADGE_COLORS)
  .map(
    ([tone, {text, fill}]) =>
      `.notice-${tone} { --tone: ${text}; background: ${fill}; }`,
  )
  .join('\n');

// A field's font is 1rem, because iOS zooms in on a smaller one. The canvas has
// a fixed aspect ratio, so that one factor rescales a signature after a resize.
export const QUOTE_ACTIONS_CSS = `
[hidden] { display: none !important; }
form { --error: ${BADGE_COLORS.red.text}; display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.panel h2 { font-size: 1.0625rem; }
label, #signature-label { display: block; margin-bottom: 6px; font-size: 0.8125rem; font-weight: 500; }
input, textarea, #signature { display: block; width: 100%; border: 1px solid var(--label); border-radius: 8px; color: inherit; background: var(--paper); }
input, textarea { padding: 13px 14px; font: inherit; font-size: 1rem; }
textarea { resize: vertical; }
::placeholder { color: var(--label); }
form :focus-visible { outline: 2px solid var(--navy); outline-offset: -1px; }
form :is(input, textarea, #signature)[aria-invalid] { border-color: var(--error); outline-color: var(--error); }
.field-error:not(:empty) { margin-top: 6px; color: var(--error); font-size: 0.8125rem; }

#signature { position: relative; }
#signature canvas { display: block; width: 100%; aspect-ratio: 5 / 2; cursor: crosshair; }
#signature button { position: absolute; top: 0; right: 0; min-height: 44px; padding-inline: 14px; border: 0; color: var(--link); background: none; font-size: 0.8125rem; font-weight: 500; }

button { font-family: inherit; cursor: pointer; }
.buttons { display: flex; flex-wrap: wrap-reverse; gap: 8px; }
.buttons .button { flex: 1 1 auto; padding-inline: 16px; }
.buttons .primary { flex-grow: 2; color: var(--paper); background: var(--navy); }
.primary:hover, button:active { opacity: 0.85; }
form button:disabled { opacity: 0.6; cursor: progress; }
[aria-busy] .primary { color: transparent; }
[aria-busy] .primary::before { content: ''; position: absolute; width: 18px; height: 18px; border: 2px solid var(--paper); border-right-color: transparent; border-radius: 50%; animation: spin 1s linear infinite; }
@keyframes spin { to { rotate: 1turn; } }
form + a.button { border-color: transparent; background: none; }

.signature { margin-block: 8px; }
.notice { display: grid; gap: 8px; padding: 14px 16px; border-radius: 8px; }
.notice h2, .notice [role='alert'] { color: var(--tone); }
${NOTICE_CSS}
`;
