import {memoizeByArguments} from '../memoize.js';
import {convertToMajorUnits} from '../money/currencies.js';

const SUFFIXES = ['', 'k', 'M', 'B', 'T'];
const LAST_DIGIT = /\d(?=\D*$)/;

const getShortFormat = memoizeByArguments(
  (locale, currency) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 1,
      numberingSystem: 'latn',
    }),
);

/**
 * Formats minor units for a chart label: 1423000 becomes `$14.2k`. Hermes on
 * iOS does not implement `notation: 'compact'`.
 */
export function formatCompactMoney(amount, {currency, locale}) {
  let value = convertToMajorUnits(amount, currency);
  let suffixIndex = 0;
  while (Math.round(Math.abs(value)) >= 1000) {
    value /= 1000;
    suffixIndex += 1;
  }
  const decimalCount = suffixIndex > 0 && Math.abs(value) < 100 ? 1 : 0;
  return getShortFormat(locale, currency)
    .format(Number(value.toFixed(decimalCount)))
    .replace(LAST_DIGIT, digit => digit + SUFFIXES[suffixIndex]);
}
