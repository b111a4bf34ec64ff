import {getLocalDate} from '~domain/dates/calendar';
import {formatRelativeDate} from '~domain/dates/relativeFormat';
import {formatTimeRange} from '~domain/schedule/format';
import {getFirstName} from '~domain/text';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';

/** Returns `{time: 'Today, 8:00–10:00 AM', crew: 'Marcus, Priya'}`. */
export function useWorkOrderLabels({start, end, assigneeIds}) {
  const business = useBusiness();
  const today = useToday();
  const getMemberName = useGetMemberName();
  const startDate = getLocalDate(start, business.timeZone);
  const timeRange = formatTimeRange({start, end}, business);

  return {
    // A range across dates names them itself.
    time:
      startDate === getLocalDate(end, business.timeZone)
        ? `${formatRelativeDate(startDate, {business, today})}, ${timeRange}`
        : timeRange,
    crew:
      assigneeIds.map(id => getFirstName(getMemberName(id))).join(', ') ||
      'Unassigned',
  };
}
