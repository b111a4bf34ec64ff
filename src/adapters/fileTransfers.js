import * as fs from '@dr.pogodin/react-native-fs';
import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';
import {MB} from '~domain/limits';
import {AppError} from '~errors/AppError';
import {runWithTemporaryPath} from './fileSystem';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Cloud Functions limit a streamed response to 10 MB. */
const RANGE_BYTES = 8 * MB;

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
export async function downloadInRanges({url, headers, toFile}) {
  function requestRange(start, rangePath) {
    const range = `bytes=${start}-${start + RANGE_BYTES - 1}`;
    return sendDownloadRequest({
      url,
      headers: {...headers, Range: range},
      toFile: rangePath,
    });
  }

  function appendRange(start) {
    return runWithTemporaryPath(async rangePath => {
      const response = await requestRange(start, rangePath);
      if (response.statusCode === 200) {
        throw createNetworkError(url, `Range from byte ${start} was ignored`);
      }
      if (response.statusCode === 206) {
        await fs.appendFile(
          toFile,
          await fs.readFile(rangePath, 'base64'),
          'base64',
        );
      }
      return response;
    });
  }

  let start = 0;
  let response = await requestRange(start, toFile);
  while (response.statusCode === 206 && response.bytesWritten === RANGE_BYTES) {
    start += RANGE_BYTES;
    response = await appendRange(start);
  }
  // 200 is the whole file at once; 416 follows a range that ended the file.
  const isComplete = [206, start === 0 ? 200 : 416].includes(
    response.statusCode,
  );
  return isComplete
    ? {status: 200, body: ''}
    : {status: response.statusCode, body: response.body ?? ''};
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
