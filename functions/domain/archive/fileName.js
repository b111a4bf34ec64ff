import sanitizeFileName from 'sanitize-filename';

/** At up to 4 UTF-8 bytes each, leaves 31 of 255 bytes for the rest of the name. */
const MAX_BASE_NAME_CODE_POINTS = 56;

/**
 * Returns one path segment that is valid on every operating system. `baseName`
 * is truncated, and the short `suffix` after it is not.
 */
export function createSafeFileName(baseName, extension, suffix = '') {
  // A leading dot hides a file on Unix.
  const codePoints = [...baseName.replace(/^\.+/, '')];
  const shortName = codePoints.slice(0, MAX_BASE_NAME_CODE_POINTS).join('');
  return sanitizeFileName(`${shortName.trim()}${suffix}.${extension}`, {
    replacement: '-',
  });
}
