import {mediaUrlSchema} from '../../domain/schemas/fields.js';
import {createInputError} from '../operations/parseInput.js';
import {getFile, getFileRef, readFile} from './fileStorage.js';
import {getFileId} from './mediaUrls.js';

/**
 * Returns `{contentType, data}`, or null unless `logoUrl` is a logo of
 * `businessId`. A phone writes `logoUrl`, so it can name any file.
 */
export async function readBusinessLogo(db, {businessId, logoUrl}) {
  if (!mediaUrlSchema.safeParse(logoUrl).success) {
    return null;
  }
  const file = await getFile(db, getFileId(logoUrl));
  if (file?.purpose !== 'logo' || file.businessId !== businessId) {
    return null;
  }
  return {contentType: file.contentType, data: await readFile(db, file)};
}

/** True for a logo that `uploaderId` uploaded before having a business. */
export function isUnclaimedLogo(file, uploaderId) {
  return (
    file?.purpose === 'logo' &&
    file.businessId === null &&
    file.uploaderId === uploaderId
  );
}

/** Assigns an unclaimed logo to `businessId`. It reads and then writes. */
export async function claimLogo(
  db,
  transaction,
  {logoUrl, uploaderId, businessId},
) {
  const snapshot = await transaction.get(getFileRef(db, getFileId(logoUrl)));
  if (!isUnclaimedLogo(snapshot.data(), uploaderId)) {
    throw createInputError({
      field: 'logoUrl',
      message: 'Choose your logo again',
    });
  }
  transaction.update(snapshot.ref, {businessId, expiresAt: null});
}
