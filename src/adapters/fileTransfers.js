import * as fs from '@dr.pogodin/react-native-fs';
import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';
import {downloadInRanges} from '~domain/downloadInRanges';
import {AppError} from '~errors/AppError';
import {runWithTemporaryPath} from './fileSystem';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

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
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // On iOS an interrupted download calls this, and `promise` never settles.
      resumable: () => reject(createNetworkError(url, 'interrupted')),
    }).promise.then(resolve, error =>
      reject(createNetworkError(url, error.message)),
    );
  });
}

/**
 * Resolves to `{status, body}`. With status 200, `toFile` is complete; with any
 * other, it can hold a part.
 */
export function downloadToFile({url, headers, toFile}) {
  async function requestRange(rangeHeader, rangePath) {
    const {statusCode, bytesWritten, body} = await sendDownloadRequest({
      url,
      headers: {...headers, Range: rangeHeader},
      toFile: rangePath,
    });
    return {status: statusCode, byteLength: bytesWritten, body: body ?? ''};
  }

  return downloadInRanges(({start, rangeHeader}) => {
    if (start === 0) {
      return requestRange(rangeHeader, toFile);
    }
    return runWithTemporaryPath(async rangePath => {
      const response = await requestRange(rangeHeader, rangePath);
      if (response.status === 206) {
        const data = await fs.readFile(rangePath, 'base64');
        await fs.appendFile(toFile, data, 'base64');
      }
      return response;
    });
  });
}

/** Uses XMLHttpRequest, because `fs.uploadFiles` has no timeout on Android. */
export function sendUploadRequest({url, headers, uri}) {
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
