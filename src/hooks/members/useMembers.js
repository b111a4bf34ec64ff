import {useCallback, useMemo} from 'react';
import {getMemberName, listMembers} from '~domain/members/roster';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

/** Returns the business's members, sorted by name. */
export function useMembers() {
  const memberRecords = useRecords('members');
  const business = useBusiness();
  return useMemo(() => {
    const members = listMembers(memberRecords, business);
    return {
      activeMembers: members.filter(member => member.active),
      inactiveMembers: members.filter(member => !member.active),
    };
  }, [business, memberRecords]);
}

/** Returns a function from the uid of a current or former member to a name. */
export function useGetMemberName() {
  const memberRecords = useRecords('members');
  const business = useBusiness();
  return useCallback(
    memberId => getMemberName(memberId, memberRecords, business),
    [business, memberRecords],
  );
}
