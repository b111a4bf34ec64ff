import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {getLocalDate} from '~domain/dates/calendar';
import {DAY_MS} from '~domain/dates/durations';
import {formatDate} from '~domain/dates/format';
import {getFirstName} from '~domain/text';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** Returns the `{title, subtitle}` of Home's header. */
export function getGreeting({member, business, now}) {
  const firstName = getFirstName(member.name);
  if (now - member.createdAt < DAY_MS) {
    return {title: `Welcome, ${firstName}`, subtitle: business.name};
  }
  const hour = Number(formatInTimeZone(now, business.timeZone, 'H'));
  return {
    title: `${getDayPeriod(hour)}, ${firstName}`,
    subtitle: formatDate(
      getLocalDate(now, business.timeZone),
      business,
      'longWeekday',
    ),
  };
}
