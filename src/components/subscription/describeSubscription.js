import {formatLocalDate} from '~domain/documents/formatting';

const DESCRIPTIONS = {
  active: {label: 'Active', tone: 'green', dateLabel: 'Renews on'},
  cancelled: {label: 'Cancelled', tone: 'orange', dateLabel: 'Ends on'},
  grace_period: {label: 'Payment due', tone: 'orange', dateLabel: 'Ends on'},
  pending: {label: 'Pending', tone: 'blue'},
  on_hold: {label: 'On hold', tone: 'red', dateLabel: 'Paid until'},
  expired: {label: 'Expired', tone: 'grey', dateLabel: 'Ended on'},
  refunded: {label: 'Refunded', tone: 'grey', dateLabel: 'Ended on'},
  none: {label: 'Not subscribed', tone: 'grey'},
};

/** Returns the badge's `{label, tone}`, and `{dateLabel, dateText}` if it has a date. */
export function describeSubscription(business) {
  if (!business.subscription) {
    return DESCRIPTIONS[business.subscriptionActive ? 'active' : 'none'];
  }
  const {state, autoRenews, expiresAt} = business.subscription;
  const description =
    DESCRIPTIONS[state === 'active' && !autoRenews ? 'cancelled' : state];
  const dateText =
    description.dateLabel && expiresAt
      ? formatLocalDate(expiresAt, business)
      : null;
  return {...description, dateText};
}
