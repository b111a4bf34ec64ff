import {z} from 'zod/v3';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {writeFile} from './fileStorage.js';
import {getMediaUrl} from './mediaUrls.js';
import {normalizeImage} from './normalizeImage.js';
import {UPLOAD_PURPOSES} from './uploadPurposes.js';

const paramsSchema = z.object({
  // Only a UUID, so that an upload cannot occupy an id that the server derives.
  fileId: z.string().uuid(),
  purpose: z.enum(Object.keys(UPLOAD_PURPOSES)),
});

/**
 * Authorizes `user`, stores the result of `readImage()` and returns its media
 * URL. Repeating an upload succeeds and keeps the first content.
 */
export async function storeUpload(context, user, {params, readImage}) {
  const {fileId, purpose} = parseInput(paramsSchema, params);
  const {authorizeUpload, imageOptions} = UPLOAD_PURPOSES[purpose];
  const metadata = {
    ...(await authorizeUpload(context, user, params)),
    id: fileId,
    purpose,
    uploaderId: user.uid,
    contentType: 'image/jpeg',
    fileName: `${purpose}.jpg`,
  };

  const image = await normalizeImage(await readImage(), imageOptions);
  const file = await writeFile(context.db, metadata, image);
  if (file.uploaderId !== user.uid || file.purpose !== purpose) {
    throw new OperationError(
      'read-only',
      `fileId ${fileId} belongs to another upload`,
    );
  }
  return getMediaUrl(fileId);
}
