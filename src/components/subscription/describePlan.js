import {formatCount} from '~domain/text';

const UNIT_NAMES = {D: 'day', W: 'week', M: 'month', Y: 'year'};

/** Formats an ISO 8601 duration: `P1M` is `1 month`, `P1W3D` is `1 week 3 days`. */
function formatPeriod(period) {
  return [...period.matchAll(/(\d+)([DWMY])/g)]
    .map(([, count, unit]) => formatCount(Number(count), UNIT_NAMES[unit]))
    .join(' ');
}

/** Returns the paywall's texts for the store's `plan`. */
export function describePlan({price, period, trialPeriod}) {
  const periodText = formatPeriod(period).replace(/^1 /, '');
  return {
    periodText,
    trialText: trialPeriod
      ? `${formatPeriod(trialPeriod)} free, then ${price} every ${periodText}`
      : null,
  };
}
