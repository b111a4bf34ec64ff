import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {storeUpload} from '../../functions/src/files/storeUpload.js';

// A lightning bolt in a drop of water.
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#fff"/>
  <path d="M50 5C39 22 17 41 17 62a33 33 0 0 0 66 0C83 41 61 22 50 5z" fill="#0f766e"/>
  <path d="M56 34 35 64h13l-4 21 21-31H52z" fill="#fff"/>
</svg>`;

/** Stores the logo as `user` would upload it in Business Setup. Returns its url. */
export function storeLogo(context, user) {
  return storeUpload(context, user, {
    params: {fileId: randomUUID(), purpose: 'logo'},
    readImage: () => sharp(Buffer.from(LOGO_SVG)).png().toBuffer(),
  });
}
