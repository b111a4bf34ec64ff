import {DOCUMENT_CSS} from './documentCss.js';
import {DOCUMENT_TEMPLATE, HEADER_PARTIALS} from './documentTemplate.js';
import {BANNER_HEADER} from './headers/banner.js';
import {HEADLINE_HEADER} from './headers/headline.js';
import {LETTERHEAD_HEADER} from './headers/letterhead.js';
import {renderHtmlPage} from './renderHtmlPage.js';
import {renderTemplate} from './renderTemplate.js';
import {TABLE_CSS} from './tableCss.js';

const HEADERS = {
  letterhead: LETTERHEAD_HEADER,
  banner: BANNER_HEADER,
  headline: HEADLINE_HEADER,
};

/** The characters that fit in three number columns on a 320 px screen. */
const MAX_NUMBER_COLUMNS_LENGTH = 22;

function hasLongAmounts({quantity, unitPrice, amount}) {
  return `${quantity}${unitPrice}${amount}`.length > MAX_NUMBER_COLUMNS_LENGTH;
}

/**
 * Returns a complete HTML page that loads nothing but the view's images. A
 * client page adds `headHtml`, a `panelHtml` below the document, and the
 * `styleNonce` of its content security policy.
 */
export function renderDocumentHtml(
  view,
  {headHtml, panelHtml, styleNonce} = {},
) {
  const {colors, headerVariant, tableStyle} = view.template;
  const header = HEADERS[headerVariant];

  return renderHtmlPage({
    title: `${view.title} from ${view.business.name}`,
    colors,
    css: DOCUMENT_CSS + header.css + TABLE_CSS[tableStyle],
    mainHtml: renderTemplate(
      DOCUMENT_TEMPLATE,
      {
        ...view,
        isPaid: view.status === 'paid',
        hasLongAmounts: view.lineItems.some(hasLongAmounts),
        panelHtml,
      },
      {...HEADER_PARTIALS, header: header.html},
    ),
    headHtml,
    styleNonce,
  });
}
