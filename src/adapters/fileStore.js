import * as fs from '@dr.pogodin/react-native-fs';
import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';
import {AppError} from '~errors/AppError';
import {
  convertPathToUri,
  convertUriToPath,
  createCopy,
  createFile,
  deleteIfExists,
  replaceFile,
  runWithTemporaryPath,
} from './fileSystem';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

function resolvePath(path) {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

function createNetworkError(url, reason) {
  return new AppError(
    'needs-connection',
    `request to ${url} failed: ${reason}`,
  );
}

function sendDownloadRequest({url, headers, toFile}) {
  return new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // On iOS an interrupted download calls this, and `promise` never settles.
      resumable: () => reject(createNetworkError(url, 'interrupted')),
    }).promise.then(resolve, error =>
      reject(createNetworkError(url, error.message)),
    );
  });
}

/** Uses XMLHttpRequest, because `fs.uploadFiles` has no timeout on Android. */
function sendUploadRequest({url, headers, uri}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () => reject(createNetworkError(url, 'network error'));
    request.ontimeout = () => reject(createNetworkError(url, 'timeout'));
    // React Native sends the content of the file at `uri` as the body.
    request.send({uri});
  });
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
      const response = await sendDownloadRequest({url, headers, toFile});
      if (response.statusCode === 200) {
        await replaceFile(toFile, resolvePath(path));
      }
      return {status: response.statusCode, body: response.body ?? ''};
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
};
