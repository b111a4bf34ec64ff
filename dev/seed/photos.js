import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {storeUpload} from '../../functions/src/files/storeUpload.js';
import {applySeedOp} from './operations.js';

/** Draws a sink trap. */
export function renderPhoto({wallColor, pipeColor, jointColor}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
    <rect width="120" height="90" fill="${wallColor}"/>
    <rect y="80" width="120" height="10" fill="#8a7355"/>
    <path d="M18 0h84q-2 18-22 18H40Q20 18 18 0z" fill="#94a3b8"/>
    <path d="M48 18v36a11 11 0 0 0 22 0v-6q0-8 8-8h42" fill="none" stroke="${pipeColor}" stroke-width="9"/>
    <path d="M42 28h12M42 48h12M64 52h12M88 34v12" stroke="${jointColor}" stroke-width="4" stroke-linecap="round"/>
    <path d="M26 14v46" stroke="#b87333" stroke-width="2"/>
    <path d="M23 61h6" stroke="#c2410c" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const PHOTOS = [
  {
    caption: 'Before: the trap is rusted through',
    wallColor: '#b8a78f',
    pipeColor: '#6b6258',
    jointColor: '#8c4a24',
  },
  {
    caption: 'After: new trap and seals',
    wallColor: '#cdbfa8',
    pipeColor: '#f8fafc',
    jointColor: '#cbd5e1',
  },
];

export async function addWorkOrderPhotos(context, user, workOrderId) {
  for (const {caption, ...colors} of PHOTOS) {
    const id = randomUUID();
    const url = await storeUpload(context, user, {
      params: {fileId: id, purpose: 'photo', workOrderId},
      readImage: () => renderPhoto(colors),
    });
    const takenAt = context.clock.now();
    await applySeedOp(context, user, 'photos', {
      id,
      workOrderId,
      url,
      caption,
      takenAt,
      uploadState: 'uploaded',
      createdAt: takenAt,
    });
    context.clock.advanceTime(1);
  }
}
