import {useAdapters} from '~context/AdaptersContext';
import {useSession} from '~context/SessionContext';
import {countStoredChanges} from '~redux/store/countStoredChanges';

/** Returns an async function that counts the unsynced work of a former member. */
export function useCountStoredChanges() {
  const {storage} = useAdapters();
  const {user} = useSession();
  return () => countStoredChanges(storage, user.uid);
}
