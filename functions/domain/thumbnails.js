/** No file id contains a dot, so the suffix is unambiguous. */
export const THUMBNAIL_SUFFIX = '.thumbnail';

export function getThumbnailUrl(mediaUrl) {
  return `${mediaUrl}${THUMBNAIL_SUFFIX}`;
}
