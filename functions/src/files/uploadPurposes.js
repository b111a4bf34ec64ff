import {DAY_MS} from '../../domain/dates/durations.js';
import {authorizeMessageUpload} from '../chat/authorizeMessageUpload.js';
import {readRecord} from '../firestore/records.js';
import {authorizeCaller} from '../operations/authorizeCaller.js';
import {authorizePhotoUpload} from '../photos/authorizePhotoUpload.js';

const UNCLAIMED_LOGO_TTL_MS = 7 * DAY_MS;
const PHOTO_OPTIONS = {maxDimension: 2048, jpegOptions: {quality: 80}};

async function authorizeLogoUpload(context, user) {
  const {db, clock} = context;
  const member = readRecord(await db.doc(`members/${user.uid}`).get());
  if (!member?.active) {
    // The user is in Business Setup, and `createBusiness` claims the file.
    return {
      businessId: null,
      scope: 'member',
      expiresAt: clock.now() + UNCLAIMED_LOGO_TTL_MS,
    };
  }
  await authorizeCaller(context, user, {
    access: 'owner',
    requiresSubscription: true,
  });
  return {businessId: member.businessId, scope: 'member'};
}

/**
 * The `purpose` of an upload → `{authorizeUpload, imageOptions}`.
 * `authorizeUpload(context, user, params)` throws, or returns the metadata that
 * decides who reads the file.
 */
export const UPLOAD_PURPOSES = {
  logo: {
    authorizeUpload: authorizeLogoUpload,
    // Chroma subsampling would blur the edges of coloured lettering.
    imageOptions: {
      maxDimension: 600,
      jpegOptions: {quality: 90, chromaSubsampling: '4:4:4'},
    },
  },
  message: {
    authorizeUpload: authorizeMessageUpload,
    imageOptions: PHOTO_OPTIONS,
  },
  photo: {
    authorizeUpload: authorizePhotoUpload,
    imageOptions: PHOTO_OPTIONS,
  },
};
