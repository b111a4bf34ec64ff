import {useEffect, useState} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {useIsOnline} from '~hooks/requests/useIsOnline';

async function readDataUrl(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function loadMedia(mediaStore, {url, asDataUrl}) {
  try {
    const uri = await mediaStore.get(url);
    return {url, uri: asDataUrl ? await readDataUrl(uri) : uri};
  } catch (error) {
    reportError(error);
    return {url, error};
  }
}

/**
 * Returns `{uri, error, isLoading}` for a `/media/{id}` url, which may be null.
 * An HtmlView cannot read local files, so it needs `asDataUrl`.
 */
export function useMediaUri(url, {asDataUrl = false} = {}) {
  const {mediaStore} = useAdapters();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({url: null});

  // `isOnline` is a dependency so that a failed load repeats on reconnection.
  useEffect(() => {
    let isCurrent = true;

    if (url) {
      loadMedia(mediaStore, {url, asDataUrl}).then(loadResult => {
        if (isCurrent) {
          setResult(loadResult);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, url, asDataUrl, isOnline]);

  const {uri = null, error = null} = result.url === url ? result : {};
  return {uri, error, isLoading: Boolean(url) && result.url !== url};
}
