import {createSafeFileName} from '../../domain/archive/fileName.js';
import {loadDocumentView} from './loadDocumentView.js';

/** Returns `{fileName, data}`: the PDF of a stored `document` as it is now. */
export async function createDocumentPdf(context, {kind, document}) {
  // Imported on first use, which keeps pdfkit out of every cold start.
  const {renderDocumentPdf} = await import('../pdf/renderDocumentPdf.js');
  const view = await loadDocumentView(context, {
    kind,
    document,
    imageFormat: 'buffer',
  });
  return {
    fileName: createSafeFileName(view.title, 'pdf'),
    data: await renderDocumentPdf(view),
  };
}
