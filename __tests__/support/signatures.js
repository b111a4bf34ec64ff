import sharp from 'sharp';
import {SIGNATURE_PREFIX} from '~domain/schemas/signature';

const STROKE_SVG =
  '<path d="M100 150 200 50 300 150" fill="none" stroke="navy" stroke-width="4"/>';

export function encodeSignature(data) {
  return SIGNATURE_PREFIX + data.toString('base64');
}

/** Returns the data URL of a transparent 600 × 240 PNG with `svgContent` drawn. */
export async function createTestSignature(svgContent = STROKE_SVG) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">${svgContent}</svg>`;
  return encodeSignature(await sharp(Buffer.from(svg)).png().toBuffer());
}
