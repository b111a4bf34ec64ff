import {BADGE_COLORS} from '../../../domain/templates/templateStyles.js';

// A field's font is 1rem, because iOS zooms in on a smaller one. The canvas has
// a fixed aspect ratio, so that one factor rescales a signature after a resize.
export const QUOTE_ACTIONS_CSS = `
[hidden] { display: none !important; }
form { --error: ${BADGE_COLORS.red.text}; display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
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

.buttons { display: flex; flex-wrap: wrap-reverse; gap: 8px; }
.buttons .button { flex: 1 1 auto; padding-inline: 16px; }
.buttons .primary { flex-grow: 2; }
form button:disabled { opacity: 0.6; cursor: progress; }
form + a.button { border-color: transparent; background: none; }

.signature { margin-block: 8px; }
`;
