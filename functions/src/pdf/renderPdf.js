import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {paginateBlock} from './layout/blocks.js';
import {createSingleLineText} from './layout/content.js';

const WATERMARK_STYLE = {
  size: 150,
  weight: 'semibold',
  color: 'black',
  align: 'center',
};

function drawWatermark(pdf, text) {
  const {width, height} = pdf.page;
  const block = createSingleLineText(text, WATERMARK_STYLE)(pdf, width);
  pdf
    .save()
    .fillOpacity(0.07)
    .rotate(-35, {origin: [width / 2, height / 2]});
  block.draw(0, (height - block.height) / 2);
  pdf.restore();
}

/**
 * Paginates the `content` element and resolves to the PDF as a Buffer.
 * `createFooter(pageLabel)` returns the element that ends at the
 * bottom edge of a page. It must fit in `margins.bottom`.
 */
export async function renderPdf({
  title,
  author,
  paperSize,
  margins,
  content,
  createFooter,
  watermark,
}) {
  const pdf = new PDFDocument({
    size: paperSize,
    margins,
    info: {Title: title, Author: author, Creator: 'Crewslip'},
    displayTitle: true,
    pdfVersion: '1.7',
    // The default would load the metrics of Helvetica, which is never drawn.
    font: null,
  });
  const {width: pageWidth, height: pageHeight} = pdf.page;
  const width = pageWidth - margins.left - margins.right;
  const pageBlocks = paginateBlock(
    content(pdf, width),
    pageHeight - margins.top - margins.bottom,
  );

  pageBlocks.forEach((block, index) => {
    if (index > 0) {
      pdf.addPage();
    }
    block.draw(margins.left, margins.top);
    const footer = createFooter(`Page ${index + 1} of ${pageBlocks.length}`)(
      pdf,
      width,
    );
    footer.draw(margins.left, pageHeight - footer.height);
    if (watermark) {
      drawWatermark(pdf, watermark);
    }
  });
  pdf.end();
  return buffer(pdf);
}
