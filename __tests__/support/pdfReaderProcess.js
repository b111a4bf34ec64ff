// Reads a PDF from stdin and writes its pages to stdout as JSON.
const {buffer} = require('node:stream/consumers');

async function readImages(page, {OPS}) {
  const {fnArray, argsArray} = await page.getOperatorList();
  return fnArray.flatMap((operator, index) => {
    if (operator !== OPS.paintImageXObject) {
      return [];
    }
    // The preceding transform scales the unit square to the drawn size.
    const [width, , , height] =
      argsArray[fnArray.lastIndexOf(OPS.transform, index)];
    return {width, height: Math.abs(height)};
  });
}

async function readPage(page, pdfjs) {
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
    images: await readImages(page, pdfjs),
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
    pages.push(await readPage(await pdf.getPage(pageNumber), pdfjs));
  }
  process.stdout.write(JSON.stringify(pages));
}

printPages();
