import {useState} from 'react';
import {useOperation} from '~hooks/requests/useOperation';
import {useRemoteValue} from '~hooks/requests/useRemoteValue';

/** Loads the pending `invites` of a user without a business; undefined until then. */
export function useReceivedInvites() {
  const listReceivedInvites = useOperation('listReceivedInvites');
  const {value, ...request} = useRemoteValue(listReceivedInvites);
  // Compared by identity, because a reload can return a new invite with the same id.
  const [removedInvites, setRemovedInvites] = useState([]);

  return {
    invites: value?.invites.filter(invite => !removedInvites.includes(invite)),
    request,
    removeInvite: invite => setRemovedInvites(current => [...current, invite]),
  };
}
