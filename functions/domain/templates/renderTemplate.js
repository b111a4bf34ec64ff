import Mustache from 'mustache';

const HTML_ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Mustache's default also encodes `/` and `=`, and a mail relay that rewrites
// links may not decode them. Templates must therefore quote every attribute.
function escapeHtml(value) {
  return String(value).replace(/[&<>"']/g, match => HTML_ENTITIES[match]);
}

/** Renders an HTML template. `{{{name}}}` must never hold a user's text. */
export function renderTemplate(template, values, partials) {
  return Mustache.render(template, values, partials, {escape: escapeHtml});
}
