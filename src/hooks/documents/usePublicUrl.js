import {useAdapters} from '~context/AdaptersContext';
import {getPublicUrl} from '~domain/documents/kinds';

/** Returns the client's link, or null before the document is issued. */
export function usePublicUrl(kind, {publicToken}) {
  const {serverUrl} = useAdapters().config;
  return publicToken ? getPublicUrl({serverUrl, kind, publicToken}) : null;
}
