import {formatCount} from '../text.js';

export function formatReminderOffset(offsetDays) {
  if (offsetDays === 0) {
    return 'On the due date';
  }
  const direction = offsetDays < 0 ? 'before' : 'after';
  return `${formatCount(Math.abs(offsetDays), 'day')} ${direction} the due date`;
}
