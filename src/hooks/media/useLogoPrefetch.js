import {useBusiness} from '~hooks/store/useBusiness';
import {useMediaUri} from './useMediaUri';

/** Caches the logo while online, so that a preview or a signing shows it offline. */
export function useLogoPrefetch() {
  useMediaUri(useBusiness().logoUrl);
}
