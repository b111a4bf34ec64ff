import {removeUrlScheme} from '../../domain/documents/formatting.js';
import {renderTemplate} from '../../domain/templates/renderTemplate.js';
import {joinNonEmpty, splitLines} from '../../domain/text.js';
import {EMAIL_TEMPLATE} from './emailTemplate.js';

/**
 * Returns `{subject, html, text}` in the layout that every email shares. All
 * values are plain text: `sender` is `{name, logoUrl, address}`, `highlight` is
 * `{label, value, caption}`, and `action` is `{label, url}` for a client page.
 */
export function renderEmail({
  subject,
  sender = {name: 'Crewslip'},
  paragraphs,
  highlight,
  action,
  closingLines = [],
}) {
  const footerLines = [sender.name, ...splitLines(sender.address)];
  const textBlocks = [
    ...paragraphs,
    highlight &&
      joinNonEmpty([highlight.label, highlight.value, highlight.caption], '\n'),
    action && `${action.label}:\n${action.url}`,
    closingLines.join('\n'),
    footerLines.join('\n'),
  ];

  return {
    subject,
    html: renderTemplate(EMAIL_TEMPLATE, {
      subject,
      sender,
      paragraphs,
      highlight,
      action: action && {...action, urlText: removeUrlScheme(action.url)},
      closingLines,
      footerLines,
    }),
    text: joinNonEmpty(textBlocks, '\n\n'),
  };
}
