import {MB} from '~domain/limits';

export const MEDIA_ERROR_MESSAGES = {
  'camera-unavailable': 'This device has no camera. Choose a photo instead.',
  'file-too-large': ({maxBytes}) =>
    `That file is too large. Choose one under ${maxBytes / MB} MB.`,
  'invalid-image': 'That picture can’t be read. Choose a JPEG or PNG.',
  'media-unavailable': 'The file couldn’t be transferred. Try again.',
  'permission-denied':
    'Crewslip doesn’t have access to your camera or photos. You can allow it in Settings.',
  'viewer-unavailable': 'No app on this phone can open this file.',
};
