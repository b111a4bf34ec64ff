import {randomUUID} from 'node:crypto';
import {
  EMPTY_SIGNATURE_MESSAGE,
  INVALID_SIGNATURE_MESSAGE,
  SIGNATURE_PREFIX,
} from '../../domain/schemas/signature.js';
import {MIN_STROKE_EXTENT} from '../../domain/signatures.js';
import {createInputError} from '../operations/parseInput.js';
import {writeSmallFile} from './fileStorage.js';
import {getMediaUrl} from './mediaUrls.js';

/** Exceeds a full tablet screen, and bounds the memory of the decoded image. */
const MAX_INPUT_PIXEL_COUNT = 8_000_000;

/** Uncompressed RGB of this size still fits in `writeSmallFile`. */
const STORED_SIZE = {width: 800, height: 300};

const MIN_LEVEL_RANGE = 64;
const BACKGROUND = '#FFFFFF';

function createSignatureError(message) {
  return createInputError({field: 'signature', message});
}

/** Returns an opaque image: a pad's background is white or transparent. */
async function decodeSignature(dataUrl) {
  const {default: sharp} = await import('sharp');
  try {
    const image = sharp(
      Buffer.from(dataUrl.slice(SIGNATURE_PREFIX.length), 'base64'),
      {limitInputPixels: MAX_INPUT_PIXEL_COUNT},
    );
    const {format, width, height} = await image.metadata();
    if (format !== 'png' || Math.min(width, height) < MIN_STROKE_EXTENT) {
      throw new TypeError(`unsupported image: ${width}x${height} ${format}`);
    }
    // A new instance, because `stats` and `trim` read the unflattened input.
    return sharp(await image.flatten({background: BACKGROUND}).toBuffer());
  } catch {
    throw createSignatureError(INVALID_SIGNATURE_MESSAGE);
  }
}

async function cropToStrokes(image) {
  const {channels} = await image.stats();
  const {data, info} = await image
    .trim({background: BACKGROUND, lineArt: true})
    .resize({...STORED_SIZE, fit: 'inside', withoutEnlargement: true})
    .toBuffer({resolveWithObject: true});
  const isUniform = channels.every(({min, max}) => max - min < MIN_LEVEL_RANGE);
  if (isUniform || Math.max(info.width, info.height) < MIN_STROKE_EXTENT) {
    throw createSignatureError(EMPTY_SIGNATURE_MESSAGE);
  }
  return data;
}

/**
 * Writes `signature`, which has passed `signatureSchema`, in `transaction` and
 * returns its media URL. `access` is `{businessId, scope}`, with `workOrderId`
 * for that scope. Throws `invalid-input` for an undecodable or blank image.
 */
export async function storeSignature(db, transaction, {signature, ...access}) {
  const data = await cropToStrokes(await decodeSignature(signature));
  const metadata = {
    ...access,
    id: randomUUID(),
    purpose: 'signature',
    contentType: 'image/png',
    fileName: 'signature.png',
  };
  writeSmallFile(db, transaction, metadata, data);
  return getMediaUrl(metadata.id);
}
