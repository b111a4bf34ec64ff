// Reads a PDF from stdin and writes its pages to stdout as JSON.
const {buffer} = require('node:stream/consumers');

async function readPage(page) {
  const [, , width, height] = page.view;
  const {items} = await page.getTextContent();
  return {
    width,
    height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    textRuns: items
      .filter(item => item.str.trim())
      .map(item => ({
        text: item.str,
        x: item.transform[4],
        baselineY: height - item.transform[5],
        width: item.width,
        size: item.height,
      })),
  };
}

async function printPages() {
  const {getDocumentProxy, getResolvedPDFJS} = await import('unpdf');
  const bytes = new Uint8Array(await buffer(process.stdin));
  const pdfjs = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(bytes, {
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  process.stdout.write(JSON.stringify(pages));
}

printPages();
