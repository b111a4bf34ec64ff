import * as fs from '@dr.pogodin/react-native-fs';
import {AppError} from '~errors/AppError';
import {
  clearTemporaryFiles,
  convertPathToUri,
  convertUriToPath,
  createCopy,
  createFile,
  deleteIfExists,
  replaceFile,
  runWithTemporaryPath,
} from './fileSystem';
import {downloadToFile, sendUploadRequest} from './fileTransfers';

function resolvePath(path) {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

export const fileStore = {
  importFile({uri, path}) {
    return createCopy(uri, resolvePath(path));
  },

  writeFile({path, data, encoding}) {
    return createFile(resolvePath(path), temporaryPath =>
      fs.writeFile(temporaryPath, data, encoding),
    );
  },

  downloadFile({url, headers, path}) {
    return runWithTemporaryPath(async toFile => {
      const response = await downloadToFile({url, headers, toFile});
      if (response.status === 200) {
        await replaceFile(toFile, resolvePath(path));
      }
      return response;
    });
  },

  async uploadFile({url, headers, uri}) {
    // The request would report a missing file as a network error.
    if (!(await fs.exists(convertUriToPath(uri)))) {
      throw new AppError('not-found', `uri ${uri} does not exist`);
    }
    return sendUploadRequest({url, headers, uri});
  },

  async getFileUri(path) {
    const absolutePath = resolvePath(path);
    const isStored = await fs.exists(absolutePath);
    return isStored ? convertPathToUri(absolutePath) : null;
  },

  deletePath(path) {
    return deleteIfExists(resolvePath(path));
  },

  clearTemporaryFiles,
};
