export const MEDIA_PATH = '/media';

export function getMediaUrl(fileId) {
  return `${MEDIA_PATH}/${fileId}`;
}

export function getFileId(mediaUrl) {
  return mediaUrl.slice(MEDIA_PATH.length + 1);
}
