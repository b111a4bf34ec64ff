import {createStore, delMany, get, keys, set} from 'idb-keyval';
import {downloadInRanges} from '~domain/downloadInRanges';
import {AppError} from '~errors/AppError';

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function decodeBase64(data) {
  return Uint8Array.from(atob(data), character => character.charCodeAt(0));
}

async function sendRequest(url, options) {
  try {
    const response = await fetch(url, options);
    return {
      ok: response.ok,
      status: response.status,
      blob: await response.blob(),
    };
  } catch (error) {
    throw new AppError(
      'needs-connection',
      `request to ${url} failed: ${error.message}`,
    );
  }
}

/** Stores each file as a Blob in IndexedDB. A file's URI is an object URL. */
export function createFileStore() {
  const store = createStore('crewslip-files', 'files');
  const uriByPath = new Map();

  function revokeUri(path) {
    if (uriByPath.has(path)) {
      URL.revokeObjectURL(uriByPath.get(path));
      uriByPath.delete(path);
    }
  }

  async function getFileUri(path) {
    const blob = await get(path, store);
    if (!blob) {
      return null;
    }
    if (!uriByPath.has(path)) {
      uriByPath.set(path, URL.createObjectURL(blob));
    }
    return uriByPath.get(path);
  }

  async function writeBlob(path, blob) {
    await set(path, blob, store);
    revokeUri(path);
    return getFileUri(path);
  }

  return {
    getFileUri,

    async importFile({uri, path}) {
      return writeBlob(path, await readBlob(uri));
    },

    async writeFile({path, data, encoding}) {
      const content = encoding === 'base64' ? decodeBase64(data) : data;
      return writeBlob(path, new Blob([content]));
    },

    async downloadFile({url, headers, path}) {
      const parts = [];
      const response = await downloadInRanges(async ({rangeHeader}) => {
        const {ok, status, blob} = await sendRequest(url, {
          headers: {...headers, Range: rangeHeader},
        });
        if (!ok) {
          return {status, body: await blob.text()};
        }
        parts.push(blob);
        return {status, byteLength: blob.size};
      });
      if (response.status === 200) {
        await writeBlob(path, new Blob(parts, {type: parts[0].type}));
      }
      return response;
    },

    async uploadFile({url, headers, uri}) {
      const body = await readBlob(uri);
      const {status, blob} = await sendRequest(url, {
        method: 'PUT',
        headers,
        body,
      });
      return {status, body: await blob.text()};
    },

    async deletePath(path) {
      const filePaths = (await keys(store)).filter(
        filePath => filePath === path || filePath.startsWith(`${path}/`),
      );
      await delMany(filePaths, store);
      filePaths.forEach(revokeUri);
    },

    // A browser picks and downloads a file without a temporary copy.
    clearTemporaryFiles: async () => {},
  };
}
