import Big from 'big.js';
import {MAX_DECIMAL_COUNT} from '../limits.js';
import {memoizeByArguments} from '../memoize.js';
import {CURRENCIES, getDecimalCount} from './currencies.js';

const CURRENCY_SYMBOL = [
  ...Object.keys(CURRENCIES),
  '[A-Z]{0,2}[$£€¥￥₹₩₪₫₴₱₦₺฿]',
  'kr\\.?|zł|Kč|lei|Fr\\.|Ksh|RM|R',
  '\u062f\\.\u0625\\.?', // UAE dirham
].join('|');
const LEADING_SYMBOL = new RegExp(`^([-−+]?)\\s*(?:${CURRENCY_SYMBOL})`, 'i');
const TRAILING_SYMBOL = new RegExp(`(?:${CURRENCY_SYMBOL})$`, 'i');
const SIGNED_DIGITS = /^([-−+]?)\s*([.,]?\d[\d.,'’\s]*)$/;

// One kind of separator throughout. Indian grouping is 12,34,567.
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

// Intl inserts these marks in right-to-left locales.
const BIDI_MARKS = /[\u061c\u200e\u200f]/g;

// Arabic-Indic, Persian and full-width. Each range starts at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const NON_ASCII_PERIODS = /[\u066b\uff0e]/g;
const NON_ASCII_COMMAS = /[\u066c\uff0c]/g;

function normalizeNumberText(text) {
  return text
    .replace(BIDI_MARKS, '')
    .replace(NON_ASCII_DIGITS, digit => digit.charCodeAt(0) % 16)
    .replace(NON_ASCII_PERIODS, '.')
    .replace(NON_ASCII_COMMAS, ',')
    .trim();
}

const getGroupSeparator = memoizeByArguments(
  locale =>
    new Intl.NumberFormat(locale, {numberingSystem: 'latn'})
      .format(1000000)
      .match(/\D/)?.[0],
);

/** Returns the index of the decimal mark in `digits`, or -1 if it has none. */
function findDecimalMarkIndex(digits, locale) {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const separator = digits[index];
  const isRepeated = digits.indexOf(separator) !== index;
  const isGroupSeparator =
    separator === getGroupSeparator(locale) && /^[1-9]\d*\D\d{3}$/.test(digits);
  return isRepeated || isGroupSeparator ? -1 : index;
}

/** Returns a Big, or null for malformed groups or too many decimals. */
function parseDecimal(text, {locale, maxDecimalCount}) {
  const match = SIGNED_DIGITS.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, sign, digits] = match;
  const markIndex = findDecimalMarkIndex(digits, locale);
  const integerPart = markIndex === -1 ? digits : digits.slice(0, markIndex);
  const fractionPart = markIndex === -1 ? '' : digits.slice(markIndex + 1);

  const hasValidInteger = [/^\d*$/, THOUSANDS_GROUPS, INDIAN_GROUPS].some(
    pattern => pattern.test(integerPart),
  );
  const hasValidFraction =
    /^\d*$/.test(fractionPart) && fractionPart.length <= maxDecimalCount;
  if (!hasValidInteger || !hasValidFraction) {
    return null;
  }
  const magnitude = Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  return sign === '-' || sign === '−' ? magnitude.neg() : magnitude;
}

/** Returns null if a double cannot hold `decimal` exactly. */
function convertToExactNumber(decimal) {
  const number = decimal.toNumber() + 0;
  const isExact =
    Math.abs(number) <= Number.MAX_SAFE_INTEGER && decimal.eq(number);
  return isExact ? number : null;
}

/** Parses a typed amount into minor units. Returns null if it is invalid. */
export function parseAmount(text, {currency, locale}) {
  const decimalCount = getDecimalCount(currency);
  const decimal = parseDecimal(
    normalizeNumberText(text)
      .replace(LEADING_SYMBOL, '$1')
      .replace(TRAILING_SYMBOL, ''),
    {locale, maxDecimalCount: decimalCount},
  );
  return decimal && convertToExactNumber(decimal.times(10 ** decimalCount));
}

/** Parses a typed quantity or percentage. Returns null if it is invalid. */
export function parseQuantity(text, {locale}) {
  const decimal = parseDecimal(normalizeNumberText(text), {
    locale,
    maxDecimalCount: MAX_DECIMAL_COUNT,
  });
  return decimal && convertToExactNumber(decimal);
}
