import {AppError} from '~errors/AppError';

const getUri = path => `file:///app/${path}`;

async function sendRequest(url, options) {
  try {
    const response = await fetch(url, options);
    return {response, bytes: Buffer.from(await response.arrayBuffer())};
  } catch (error) {
    throw new AppError(
      'needs-connection',
      `request to ${url} failed: ${error.message}`,
    );
  }
}

/** An in-memory `fileStore` adapter with real HTTP transfers. */
export function createTestFileStore() {
  const bytesByUri = new Map();

  function storeBytes(path, bytes) {
    bytesByUri.set(getUri(path), bytes);
    return getUri(path);
  }

  function readBytes(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`uri ${uri} does not exist`);
    }
    return bytesByUri.get(uri);
  }

  return {
    getFileUri: async path =>
      bytesByUri.has(getUri(path)) ? getUri(path) : null,
    importFile: async ({uri, path}) => storeBytes(path, readBytes(uri)),
    writeFile: async ({path, data, encoding}) =>
      storeBytes(path, Buffer.from(data, encoding)),

    async deletePath(path) {
      for (const uri of bytesByUri.keys()) {
        if (`${uri}/`.startsWith(`${getUri(path)}/`)) {
          bytesByUri.delete(uri);
        }
      }
    },

    async downloadFile({url, headers, path}) {
      const {response, bytes} = await sendRequest(url, {headers});
      if (response.ok) {
        storeBytes(path, bytes);
      }
      return {
        status: response.status,
        body: response.ok ? '' : bytes.toString(),
      };
    },

    async uploadFile({url, headers, uri}) {
      const {response, bytes} = await sendRequest(url, {
        method: 'PUT',
        headers,
        body: readBytes(uri),
      });
      return {status: response.status, body: bytes.toString()};
    },

    clearTemporaryFiles: jest.fn(async () => {}),
    readBytes,
    storeBytes,
  };
}
