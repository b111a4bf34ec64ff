import {idSchema} from '../../domain/schemas/fields.js';
import {authenticateRequest} from '../http/authenticateRequest.js';
import {authorizeCaller} from '../operations/authorizeCaller.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {canReadFile} from './canReadFile.js';
import {getFile, readFile} from './fileStorage.js';
import {isUnclaimedLogo} from './logos.js';
import {normalizeImage} from './normalizeImage.js';
import {sendFile} from './sendFile.js';

const THUMBNAIL_OPTIONS = {maxDimension: 512, jpegOptions: {quality: 70}};

/** A file that the caller may not read is reported as not found. */
async function requireReadableFile(context, request) {
  const {db} = context;
  const user = await authenticateRequest(context, request);
  const fileId = parseInput(idSchema, request.params.fileId);
  const file = await getFile(db, fileId);

  if (!isUnclaimedLogo(file, user.uid)) {
    const {member} = await authorizeCaller(context, user, {
      access: 'member',
      requiresSubscription: false,
    });
    if (!file || !(await canReadFile(db, member, file))) {
      throw new OperationError(
        'not-found',
        `fileId ${fileId} does not exist for uid ${user.uid}`,
      );
    }
  }
  return file;
}

export async function downloadMedia(context, request, response) {
  const file = await requireReadableFile(context, request);
  await sendFile(context.db, file, request, response);
}

/** A phone caches the result, so it is rendered on request and not stored. */
export async function downloadThumbnail(context, request, response) {
  const file = await requireReadableFile(context, request);
  if (file.contentType !== 'image/jpeg') {
    throw new OperationError(
      'invalid-image',
      `contentType must be image/jpeg, received ${file.contentType}`,
    );
  }
  const image = await readFile(context.db, file);
  response.type('jpeg').send(await normalizeImage(image, THUMBNAIL_OPTIONS));
}
