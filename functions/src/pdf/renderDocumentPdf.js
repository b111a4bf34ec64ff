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

// More line items never fit on one page of the regular layout.
const MAX_REGULAR_LINE_ITEM_COUNT = 8;

/** Uses the compact layout if the regular one overflows one page. */
function createLayout(view) {
  const {headerVariant, colors} = view.template;
  const createVariant = isCompact =>
    LAYOUT_FACTORIES[headerVariant](view, {
      ...createTextStyles(colors, {isCompact}),
      isCompact,
      sectionGap: isCompact ? 12 : 20,
    });
  const compactLayout = createVariant(true);
  if (view.lineItems.length > MAX_REGULAR_LINE_ITEM_COUNT) {
    return compactLayout;
  }
  const regularLayout = createVariant(false);
  return {
    ...compactLayout,
    content: preferSinglePage(regularLayout.content, compactLayout.content),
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
