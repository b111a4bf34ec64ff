import PREVIEW_FONTS from '~assets/previewFonts.json';
import {buildDocumentView} from '~domain/documents/buildDocumentView';
import {renderDocumentHtml} from '~domain/templates/renderDocumentHtml';

// An HtmlView cannot read the app's font files, and a preview works offline, so
// the Latin subset of Poppins is embedded: font weight → base64 WOFF2.
const FONT_FACE_CSS = Object.entries(PREVIEW_FONTS)
  .map(
    ([weight, base64]) =>
      `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(data:font/woff2;base64,${base64}); }`,
  )
  .join('\n');

/** Takes the input of `buildDocumentView` and returns a page for an HtmlView. */
export function renderPreviewHtml(viewInput) {
  return renderDocumentHtml(buildDocumentView(viewInput), {
    headHtml: `<style>${FONT_FACE_CSS}</style>`,
  });
}
