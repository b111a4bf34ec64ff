import {renderHtmlPage} from '../../domain/templates/renderHtmlPage.js';
import {renderTemplate} from '../../domain/templates/renderTemplate.js';
import {createFontFaceCss} from './fonts.js';

const MESSAGE_CSS = `
body { padding: 20vh 16px 16px; color: var(--secondaryText); background: var(--page); text-align: center; }
main { max-width: 440px; margin: auto; padding: 32px 24px; border: 1px solid var(--border); border-radius: 14px; background: var(--paper); }
h1 { color: var(--navy); font-size: 1.375rem; line-height: 1.3; }
p { margin-top: 12px; }
`;

const MESSAGE_TEMPLATE =
  '<h1>{{title}}</h1>{{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}';

/** `actionHtml` follows the paragraphs, and is not escaped. */
export function sendMessagePage(
  response,
  {status, title, paragraphs, actionHtml = '', actionCss = ''},
) {
  const {assetUrl, styleNonce} = response.locals;
  response.status(status).send(
    renderHtmlPage({
      title,
      css: createFontFaceCss(assetUrl) + MESSAGE_CSS + actionCss,
      mainHtml:
        renderTemplate(MESSAGE_TEMPLATE, {title, paragraphs}) + actionHtml,
      styleNonce,
    }),
  );
}
