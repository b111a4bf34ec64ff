import {MAX_DECIMAL_COUNT} from '../limits.js';
import {memoizeByArguments} from '../memoize.js';
import {convertToMajorUnits, getDecimalCount} from './currencies.js';

// Constructing an Intl.NumberFormat costs far more than calling it.
const getCurrencyFormat = memoizeByArguments(
  (locale, currency) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: getDecimalCount(currency),
      maximumFractionDigits: getDecimalCount(currency),
    }),
);

const getDecimalFormat = memoizeByArguments(
  (locale, minimumFractionDigits, maximumFractionDigits) =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits,
      maximumFractionDigits,
      numberingSystem: 'latn',
      useGrouping: false,
    }),
);

/** Formats minor units for display: 124950 becomes `$1,249.50`. */
export function formatMoney(amount, {currency, locale}) {
  // Adding 0 turns -0, which Intl prints with a minus sign, into 0.
  return getCurrencyFormat(locale, currency).format(
    convertToMajorUnits(amount, currency) + 0,
  );
}

/** The inverse of `parseAmount`: 124950 becomes `1249.50`. */
export function formatAmountInput(amount, {currency, locale}) {
  const decimalCount = getDecimalCount(currency);
  return getDecimalFormat(locale, decimalCount, decimalCount).format(
    convertToMajorUnits(amount, currency),
  );
}

/** The inverse of `parseQuantity`. Also formats `taxRatePct`. */
export function formatQuantity(quantity, {locale}) {
  return getDecimalFormat(locale, 0, MAX_DECIMAL_COUNT).format(quantity);
}
