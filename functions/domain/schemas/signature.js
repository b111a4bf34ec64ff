import {z} from 'zod/v3';
import {KB, MAX_NAME_LENGTH, MAX_SIGNATURE_BYTES} from '../limits.js';
import {createRequiredTextSchema} from './fields.js';

export const SIGNATURE_PREFIX = 'data:image/png;base64,';
export const EMPTY_SIGNER_NAME_MESSAGE = 'Enter your full name';
export const EMPTY_SIGNATURE_MESSAGE = 'Draw your signature in the box';
export const INVALID_SIGNATURE_MESSAGE =
  'That signature can’t be read. Clear it and sign again.';

const MAX_BASE64_LENGTH = Math.ceil(MAX_SIGNATURE_BYTES / 3) * 4;

/** A PNG data URL. Only the server checks its pixels, in `storeSignature`. */
export const signatureSchema = z
  .string({message: EMPTY_SIGNATURE_MESSAGE})
  .min(1, EMPTY_SIGNATURE_MESSAGE)
  .max(
    SIGNATURE_PREFIX.length + MAX_BASE64_LENGTH,
    `A signature can be at most ${MAX_SIGNATURE_BYTES / KB} KB. Clear it and sign again.`,
  )
  .startsWith(SIGNATURE_PREFIX, INVALID_SIGNATURE_MESSAGE);

export const signerNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  EMPTY_SIGNER_NAME_MESSAGE,
);
