import {useMemo} from 'react';
import {buildSchedule} from '~domain/schedule/buildSchedule';
import {UNASSIGNED_COLUMN_ID} from '~domain/schedule/columns';
import {useMember} from '~hooks/members/useMember';
import {useGetMemberName, useMembers} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

/** Returns the result of `buildSchedule`, with a `name` on each column. */
export function useSchedule(view, date) {
  const {timeZone} = useBusiness();
  const viewer = useMember();
  const workOrders = useRecords('workOrders');
  const {activeMembers} = useMembers();
  const getMemberName = useGetMemberName();

  return useMemo(() => {
    const schedule = buildSchedule({
      view,
      date,
      timeZone,
      workOrders,
      activeMembers,
      viewer,
    });
    const columns = schedule.columns.map(column => ({
      ...column,
      name:
        column.id === UNASSIGNED_COLUMN_ID
          ? 'Unassigned'
          : getMemberName(column.id),
    }));
    return {...schedule, columns};
  }, [activeMembers, date, getMemberName, timeZone, view, viewer, workOrders]);
}
