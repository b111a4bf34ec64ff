export const IMAGE_QUALITY = 0.8;

/** Returns the longest side, in pixels, of a picked image. */
export function getMaxImageDimension(purpose) {
  return purpose === 'logo' ? 1024 : 2048;
}
