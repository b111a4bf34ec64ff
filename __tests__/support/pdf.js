import {execFileSync} from 'node:child_process';

// unpdf uses dynamic import(), which Jest's module sandbox does not support.
const READER_PATH = require.resolve('./pdfReaderProcess');

/** Returns `{width, height, text, textRuns}` for each page, in points. */
export function readPdfPages(pdfBytes) {
  return JSON.parse(
    execFileSync(process.execPath, [READER_PATH], {
      input: pdfBytes,
      maxBuffer: Infinity,
    }),
  );
}

export function extractPdfText(pdfBytes) {
  return readPdfPages(pdfBytes)
    .map(page => page.text)
    .join('\n');
}
