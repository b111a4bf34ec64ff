import {OperationError} from '../operations/OperationError.js';

const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

/** Bounds the memory that a small, highly compressed file can demand. */
const MAX_PIXEL_COUNT = 50_000_000;

const LIGHT_BACKGROUND = '#FFFFFF';
const DARK_BACKGROUND = '#1F2937';
const NEAR_WHITE_LEVEL = 230;

/** A white image on a transparent background would be invisible on white. */
async function chooseBackground(image) {
  const levels = await image
    .clone()
    .flatten({background: LIGHT_BACKGROUND})
    .raw()
    .toBuffer();
  return levels.every(level => level >= NEAR_WHITE_LEVEL)
    ? DARK_BACKGROUND
    : LIGHT_BACKGROUND;
}

/**
 * Decodes `data` and returns it as an upright JPEG without metadata, at most
 * `maxDimension` pixels wide and high. A PDF embeds a JPEG without decoding it.
 */
export async function normalizeImage(data, {maxDimension, jpegOptions}) {
  const {default: sharp} = await import('sharp');
  try {
    const image = sharp(data, {
      autoOrient: true,
      limitInputPixels: MAX_PIXEL_COUNT,
    });
    const {format, hasAlpha} = await image.metadata();
    if (!INPUT_FORMATS.includes(format)) {
      throw new TypeError(`format ${format} is not in INPUT_FORMATS`);
    }
    image.resize(maxDimension, maxDimension, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    if (hasAlpha) {
      image.flatten({background: await chooseBackground(image)});
    }
    return await image.jpeg(jpegOptions).toBuffer();
  } catch (error) {
    throw new OperationError(
      'invalid-image',
      `data cannot be decoded: ${error.message}`,
    );
  }
}
