/**
 * Supported currencies. `decimalCount` is fixed here, not read from `Intl`,
 * because stored amounts must mean the same on every platform and in Stripe.
 */
export const CURRENCIES = {
  USD: {name: 'US dollar', decimalCount: 2},
  CAD: {name: 'Canadian dollar', decimalCount: 2},
  GBP: {name: 'British pound', decimalCount: 2},
  EUR: {name: 'Euro', decimalCount: 2},
  AUD: {name: 'Australian dollar', decimalCount: 2},
  NZD: {name: 'New Zealand dollar', decimalCount: 2},
  AED: {name: 'UAE dirham', decimalCount: 2},
  BRL: {name: 'Brazilian real', decimalCount: 2},
  CHF: {name: 'Swiss franc', decimalCount: 2},
  CLP: {name: 'Chilean peso', decimalCount: 0},
  CZK: {name: 'Czech koruna', decimalCount: 2},
  DKK: {name: 'Danish krone', decimalCount: 2},
  HKD: {name: 'Hong Kong dollar', decimalCount: 2},
  ILS: {name: 'Israeli shekel', decimalCount: 2},
  INR: {name: 'Indian rupee', decimalCount: 2},
  JPY: {name: 'Japanese yen', decimalCount: 0},
  KES: {name: 'Kenyan shilling', decimalCount: 2},
  KRW: {name: 'South Korean won', decimalCount: 0},
  MXN: {name: 'Mexican peso', decimalCount: 2},
  MYR: {name: 'Malaysian ringgit', decimalCount: 2},
  NGN: {name: 'Nigerian naira', decimalCount: 2},
  NOK: {name: 'Norwegian krone', decimalCount: 2},
  PHP: {name: 'Philippine peso', decimalCount: 2},
  PLN: {name: 'Polish złoty', decimalCount: 2},
  RON: {name: 'Romanian leu', decimalCount: 2},
  SEK: {name: 'Swedish krona', decimalCount: 2},
  SGD: {name: 'Singapore dollar', decimalCount: 2},
  THB: {name: 'Thai baht', decimalCount: 2},
  TRY: {name: 'Turkish lira', decimalCount: 2},
  UAH: {name: 'Ukrainian hryvnia', decimalCount: 2},
  VND: {name: 'Vietnamese dong', decimalCount: 0},
  ZAR: {name: 'South African rand', decimalCount: 2},
};

export function getDecimalCount(currency) {
  if (!CURRENCIES[currency]) {
    throw new RangeError(
      `currency must be a key of CURRENCIES, received ${currency}`,
    );
  }
  return CURRENCIES[currency].decimalCount;
}

/** For formatting only: the result is not exact. 124950 becomes 1249.5. */
export function convertToMajorUnits(amount, currency) {
  return amount / 10 ** getDecimalCount(currency);
}
