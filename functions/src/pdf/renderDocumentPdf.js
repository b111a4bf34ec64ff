import {joinDetails} from '../../domain/text.js';
import {createBannerLayout} from './document/banner.js';
import {createHeadlineLayout} from './document/headline.js';
import {createLetterheadLayout} from './document/letterhead.js';
import {renderPdf} from './renderPdf.js';
import {createTextStyles} from './text/textStyles.js';

const LAYOUT_FACTORIES = {
  letterhead: createLetterheadLayout,
  banner: createBannerLayout,
  headline: createHeadlineLayout,
};

const WATERMARKS = {draft: 'DRAFT', void: 'VOID'};

/** `view` comes from `buildDocumentView`, with PNG or JPEG Buffers as images. */
export function renderDocumentPdf(view) {
  const {headerVariant, colors} = view.template;
  const {margins, content, createFooter} = LAYOUT_FACTORIES[headerVariant](
    view,
    createTextStyles(colors),
  );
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
