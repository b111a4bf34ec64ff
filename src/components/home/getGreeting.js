import {getLocalDate, getLocalTime} from '~domain/dates/calendar';
import {DAY_MS} from '~domain/dates/durations';
import {formatDate} from '~domain/dates/format';
import {getFirstName} from '~domain/text';

function getDayPeriod(time) {
  if (time < '12:00') {
    return 'Morning';
  }
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

/** Returns the `{title, subtitle}` of Home's header. */
export function getGreeting({member, business, now}) {
  const firstName = getFirstName(member.name);
  if (now - member.createdAt < DAY_MS) {
    return {title: `Welcome, ${firstName}`, subtitle: business.name};
  }
  const time = getLocalTime(now, business.timeZone);
  return {
    title: `${getDayPeriod(time)}, ${firstName}`,
    subtitle: formatDate(
      getLocalDate(now, business.timeZone),
      business,
      'longWeekday',
    ),
  };
}
