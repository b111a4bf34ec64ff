import {pickFields} from '~domain/collections';
import {THUMBNAIL_SUFFIX} from '~domain/thumbnails';
import {AppError} from '~errors/AppError';

const CACHE_DIRECTORY = 'media';

function getCachePath(url) {
  return `${CACHE_DIRECTORY}/${url.split('/').at(-1)}`;
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
function parseRefusal(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function assertSuccess({status, body}, url) {
  if (status >= 200 && status < 300) {
    return;
  }
  const refusal = parseRefusal(body);
  throw new AppError(
    refusal?.code ?? 'media-unavailable',
    `transfer of ${url} failed with HTTP status ${status}`,
    refusal?.details,
  );
}

/**
 * Client of the server's `/media` endpoint. The content of a url never
 * changes, so a cached copy does not expire.
 */
export function createMediaStore({config, backend, fileStore}) {
  const pendingLoads = new Map();

  async function getAuthHeaders() {
    return {Authorization: `Bearer ${await backend.getIdToken()}`};
  }

  async function loadFile(url) {
    const path = getCachePath(url);
    // A cached photo also serves as its thumbnail.
    const cachedUri =
      (await fileStore.getFileUri(path)) ??
      (await fileStore.getFileUri(path.replace(THUMBNAIL_SUFFIX, '')));
    if (cachedUri) {
      return cachedUri;
    }
    // downloadFile writes `path` only after a complete, successful response.
    const response = await fileStore.downloadFile({
      url: `${config.serverUrl}${url}`,
      headers: await getAuthHeaders(),
      path,
    });
    assertSuccess(response, url);
    return fileStore.getFileUri(path);
  }

  return {
    async upload({id, uri, contentType, ...scope}) {
      const url = `/media/${id}`;
      const query = new URLSearchParams(
        pickFields(scope, ['purpose', 'workOrderId']),
      );
      const response = await fileStore.uploadFile({
        url: `${config.serverUrl}${url}?${query}`,
        headers: {...(await getAuthHeaders()), 'Content-Type': contentType},
        uri,
      });
      assertSuccess(response, url);
      // The cached copy keeps the file viewable if the connection drops next.
      await fileStore.importFile({uri, path: getCachePath(url)});
      return url;
    },

    get(url) {
      if (!pendingLoads.has(url)) {
        pendingLoads.set(
          url,
          loadFile(url).finally(() => pendingLoads.delete(url)),
        );
      }
      return pendingLoads.get(url);
    },

    evict(url) {
      return fileStore.deletePath(getCachePath(url));
    },

    clearCache() {
      return fileStore.deletePath(CACHE_DIRECTORY);
    },
  };
}
