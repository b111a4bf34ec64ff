import {joinDetails} from '../../domain/text.js';
import {createBannerLayout} from './document/banner.js';
import {createHeadlineLayout} from './document/headline.js';
import {createLetterheadLayout} from './document/letterhead.js';
import {preferSinglePage} from './layout/containers.js';
import {renderPdf} from './renderPdf.js';
import {createTextStyles} from './text/textStyles.js';

const LAYOUT_FACTORIES = {
  letterhead: createLetterheadLayout,
  banner: createBannerLayout,
  headline: createHeadlineLayout,
};

const WATERMARKS = {draft: 'DRAFT', void: 'VOID'};

// More line items never fit on one spacious page, so it is not measured.
const MAX_SPACIOUS_LINE_ITEM_COUNT = 8;

/** A document that overflows one spacious page is laid out with less spacing. */
function createLayout(view) {
  const {headerVariant, colors} = view.template;
  const createVariant = isCompact =>
    LAYOUT_FACTORIES[headerVariant](view, {
      ...createTextStyles(colors, {isCompact}),
      isCompact,
      sectionGap: isCompact ? 12 : 20,
    });
  const compactLayout = createVariant(true);
  if (view.lineItems.length > MAX_SPACIOUS_LINE_ITEM_COUNT) {
    return compactLayout;
  }
  const spaciousLayout = createVariant(false);
  return {
    ...compactLayout,
    content: preferSinglePage(spaciousLayout.content, compactLayout.content),
  };
}

/** `view` comes from `buildDocumentView`, with PNG or JPEG Buffers as images. */
export function renderDocumentPdf(view) {
  const {margins, content, createFooter} = createLayout(view);
  return renderPdf({
    title: view.title,
    author: view.business.name,
    paperSize: view.paperSize,
    watermark: WATERMARKS[view.status],
    margins,
    content,
    createFooter: pageLabel =>
      createFooter(joinDetails(view.number, pageLabel)),
  });
}
