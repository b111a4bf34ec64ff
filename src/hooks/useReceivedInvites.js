import {useEffect, useEffectEvent, useState} from 'react';
import {useAsyncAction} from './useAsyncAction';
import {useIsOnline} from './useIsOnline';
import {useOperation} from './useOperation';

/**
 * Loads the pending invites of a user without a business. `invites` is null until
 * the first load, which is repeated whenever the connection changes.
 */
export function useReceivedInvites() {
  const listReceivedInvites = useOperation('listReceivedInvites');
  const isOnline = useIsOnline();
  const [invites, setInvites] = useState(null);
  const request = useAsyncAction(
    async () => setInvites((await listReceivedInvites()).invites),
    {onError: null},
  );

  const loadInvites = useEffectEvent(() => invites ?? request.run());
  useEffect(() => {
    loadInvites();
  }, [isOnline]);

  const removeInvite = inviteId =>
    setInvites(current => current.filter(({id}) => id !== inviteId));

  return {invites, request, removeInvite};
}
