import {useEffect, useState} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {getThumbnailUrl} from '~domain/thumbnails';
import {reportError} from '~errors/reportError';
import {useMediaUri} from './useMediaUri';
import {useUpload} from './useUploads';

/**
 * Returns `{uri, isLoading, uploadState}` for a record's image: the local copy
 * while its upload is queued, and then the file at `url`.
 */
export function usePhotoSource({id, url, uploadState}) {
  const {fileStore} = useAdapters();
  const {path, error} = useUpload(id) ?? {};
  const media = useMediaUri(url);
  const [localFile, setLocalFile] = useState({});

  useEffect(() => {
    if (path) {
      fileStore
        .getFileUri(path)
        .then(uri => setLocalFile({path, uri}), reportError);
    }
  }, [fileStore, path]);

  if (!path) {
    return {
      uri: media.uri,
      isLoading: media.isLoading,
      uploadState: url ? 'uploaded' : (uploadState ?? 'pending'),
    };
  }
  const isLoading = localFile.path !== path;
  return {
    uri: isLoading ? null : localFile.uri,
    isLoading,
    uploadState: error ? 'failed' : 'pending',
  };
}

export function useThumbnailSource(photo) {
  return usePhotoSource({
    ...photo,
    url: photo.url && getThumbnailUrl(photo.url),
  });
}
