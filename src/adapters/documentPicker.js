import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {ensureString} from 'ensure-string';
import {AppError} from '~errors/AppError';
import {convertUriToPath, deleteIfExists} from './fileSystem';

// Some Android file providers report a CSV file as an Excel workbook.
const TEXT_FILE_TYPES = [types.csv, types.plainText, types.xls];

/** The library rejects when the user closes its dialog. */
export function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

function assertSize(byteLength, maxBytes) {
  if (byteLength > maxBytes) {
    throw new AppError(
      'file-too-large',
      `byteLength must be at most ${maxBytes}, received ${byteLength}`,
      {maxBytes},
    );
  }
}

async function copyToCache(uri) {
  const [{status, localUri, copyError}] = await keepLocalCopy({
    files: [{uri, fileName: 'import.txt'}],
    destination: 'cachesDirectory',
  });
  if (status !== 'success') {
    throw new AppError('media-unavailable', `copy failed: ${copyError}`);
  }
  return convertUriToPath(localUri);
}

export const documentPicker = {
  async pickTextFile({maxBytes}) {
    const [file] = await pick({type: TEXT_FILE_TYPES}).catch(
      ignoreCancellation,
    );
    if (!file) {
      return null;
    }
    // A cloud provider can omit `size`, so the copy is measured as well.
    assertSize(file.size ?? 0, maxBytes);
    const path = await copyToCache(file.uri);
    try {
      assertSize((await stat(path)).size, maxBytes);
      const bytes = fromBase64(await readFile(path, 'base64'));
      return {name: file.name, text: ensureString(bytes)};
    } finally {
      await deleteIfExists(path);
    }
  },
};
