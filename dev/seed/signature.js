import sharp from 'sharp';
import {SIGNATURE_PREFIX} from '../../functions/domain/schemas/signature.js';

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
  <path fill="none" stroke="#10375C" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"
    d="M150 60C90 20 30 170 90 170c40 0 60-70 50-50s-10 60 20 40 20-40 20-20 20 30 40-10c-10 50 30 30 50 10
       M330 175c30-60 50-140 25-130s-25 150 15 120 20-40 22-20 18 25 38-15c-5 50 25 30 35 5 5 40 45 20 85-5
       M120 205c120-20 260-22 390-14"/>
</svg>`;

/** Returns a sample signature as a PNG data URL. */
export async function renderSignature() {
  const data = await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer();
  return SIGNATURE_PREFIX + data.toString('base64');
}
