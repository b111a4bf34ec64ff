import {promisify} from 'node:util';
import express from 'express';
import {z} from 'zod/v3';
import {MAX_IMAGE_BYTES} from '../../domain/limits.js';
import {authenticateRequest} from '../http/authenticateRequest.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {writeFile} from './fileStorage.js';
import {getMediaUrl} from './mediaUrls.js';
import {normalizeImage} from './normalizeImage.js';
import {UPLOAD_PURPOSES} from './uploadPurposes.js';

const uploadSchema = z.object({
  // Only a UUID, so that an upload cannot occupy an id that the server derives.
  fileId: z.string().uuid(),
  purpose: z.enum(Object.keys(UPLOAD_PURPOSES)),
});

// Cloud Functions reads a body of up to this size before the app runs, and then
// the parser does nothing. On any other server it does the same work.
const parseRawBody = promisify(express.raw({type: '*/*', limit: '32mb'}));

async function readImageBody(request, response) {
  await parseRawBody(request, response);
  const {body} = request;
  // sharp would read a string as a file path.
  if (!Buffer.isBuffer(body)) {
    throw new OperationError(
      'invalid-image',
      `body must be binary, received ${typeof body}`,
    );
  }
  if (body.length > MAX_IMAGE_BYTES) {
    throw new OperationError(
      'file-too-large',
      `body.length ${body.length} exceeds ${MAX_IMAGE_BYTES}`,
      {maxBytes: MAX_IMAGE_BYTES},
    );
  }
  return body;
}

/** Repeating an upload succeeds and keeps the first content. */
export async function uploadMedia(context, request, response) {
  const user = await authenticateRequest(context, request);
  const {fileId, purpose} = parseInput(uploadSchema, {
    ...request.query,
    ...request.params,
  });
  const {authorizeUpload, imageOptions} = UPLOAD_PURPOSES[purpose];
  const metadata = {
    ...(await authorizeUpload(context, user, request.query)),
    id: fileId,
    purpose,
    uploaderId: user.uid,
    contentType: 'image/jpeg',
    fileName: `${purpose}.jpg`,
  };

  const body = await readImageBody(request, response);
  const image = await normalizeImage(body, imageOptions);
  const file = await writeFile(context.db, metadata, image);
  if (file.uploaderId !== user.uid || file.purpose !== purpose) {
    throw new OperationError(
      'read-only',
      `fileId ${fileId} belongs to another upload`,
    );
  }
  response.json({url: getMediaUrl(fileId)});
}
