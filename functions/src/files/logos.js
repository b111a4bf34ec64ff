import {mediaUrlSchema} from '../../domain/schemas/fields.js';
import {getFile, readFile} from './fileStorage.js';
import {getFileId} from './mediaUrls.js';

/** Returns null unless `logoUrl` names a file that was uploaded as a logo. */
export async function getLogoFile(db, logoUrl) {
  if (!mediaUrlSchema.safeParse(logoUrl).success) {
    return null;
  }
  const file = await getFile(db, getFileId(logoUrl));
  return file?.purpose === 'logo' ? file : null;
}

/**
 * Returns `{contentType, data}`, or null unless `logoUrl` is a logo of
 * `businessId`. A phone writes `logoUrl`, so it can name any file.
 */
export async function readBusinessLogo(db, {businessId, logoUrl}) {
  const file = await getLogoFile(db, logoUrl);
  if (!file || file.businessId !== businessId) {
    return null;
  }
  return {contentType: file.contentType, data: await readFile(db, file)};
}
