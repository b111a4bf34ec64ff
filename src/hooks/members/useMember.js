import {useSession} from '~context/SessionContext';

/** Returns the signed-in member. */
export function useMember() {
  return useSession().member;
}

export function useIsOwner() {
  return useMember().role === 'owner';
}
