import sanitizeFileName from 'sanitize-filename';

/** At up to 4 UTF-8 bytes each, leaves 15 of 255 bytes for the extension. */
const MAX_BASE_NAME_CODE_POINTS = 60;

/** Returns one path segment that is valid on every operating system. */
export function createSafeFileName(baseName, extension) {
  // A leading dot hides a file on Unix.
  const codePoints = [...baseName.replace(/^\.+/, '')];
  const shortName = codePoints.slice(0, MAX_BASE_NAME_CODE_POINTS).join('');
  return sanitizeFileName(`${shortName.trim()}.${extension}`, {
    replacement: '-',
  });
}
