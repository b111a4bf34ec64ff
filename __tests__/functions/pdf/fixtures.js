import {inflateSync} from 'node:zlib';
import sharp from 'sharp';
import {renderDocumentPdf} from '~server/pdf/renderDocumentPdf';
import {buildTestView} from '~support/documentView';
import {extractPdfText, readPdfPages} from '~support/pdf';

export const TEMPLATES = ['A', 'B', 'C'];

export function createLineItem(fields) {
  return {
    description: 'Water heater',
    qty: 1,
    unitPrice: 100000,
    taxable: true,
    ...fields,
  };
}

export function createImage({width, height, alpha = 1, format = 'png'}) {
  const background = {r: 15, g: 118, b: 110, alpha};
  return sharp({create: {width, height, channels: 4, background}})
    .toFormat(format)
    .toBuffer();
}

/** Takes the input of `buildTestView`, plus `template` and `lineItems`. */
export function renderTestPdf({template = 'A', lineItems, ...input}) {
  return renderDocumentPdf(
    buildTestView({
      ...input,
      business: {template, ...input.business},
      document: {...(lineItems && {lineItems}), ...input.document},
    }),
  );
}

/** Returns the drawn `{width, height}` of each image, from the content streams. */
export async function renderImageSizes(options) {
  const source = (await renderTestPdf(options)).toString('latin1');
  const operators = [
    ...source.matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs),
  ]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')))
    .join('\n');
  return [...operators.matchAll(/(\S+) 0 0 -(\S+) \S+ \S+ cm\n\S+ Do/g)].map(
    ([, width, height]) => ({width: Number(width), height: Number(height)}),
  );
}

export async function renderPages(options) {
  return readPdfPages(await renderTestPdf(options));
}

export async function renderText(options) {
  return extractPdfText(await renderTestPdf(options));
}
