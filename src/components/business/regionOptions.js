import {getAllCountries, getAllTimezones} from 'countries-and-timezones';
import {formatDate} from '~domain/dates/format';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';

const EXAMPLE_AMOUNT = 12345678;
const EXAMPLE_DATE = '2030-12-31';

const LOCALE_NAMES = {
  'en-AU': 'Australia',
  'pt-BR': 'Brazil',
  'en-CA': 'Canada (English)',
  'fr-CA': 'Canada (French)',
  'fr-FR': 'France',
  'de-DE': 'Germany',
  'en-IN': 'India',
  'en-IE': 'Ireland',
  'it-IT': 'Italy',
  'ja-JP': 'Japan',
  'es-MX': 'Mexico',
  'nl-NL': 'Netherlands',
  'en-NZ': 'New Zealand',
  'pl-PL': 'Poland',
  'en-SG': 'Singapore',
  'en-ZA': 'South Africa',
  'es-ES': 'Spain',
  'sv-SE': 'Sweden',
  'de-CH': 'Switzerland',
  'en-GB': 'United Kingdom',
  'en-US': 'United States',
};

/** `currentValue` comes from a device, so `values` may not contain it. */
function prependValue(currentValue, values) {
  return [...new Set([currentValue, ...values])];
}

export function listCountryOptions({country}) {
  const countries = getAllCountries();
  const codes = Object.values(countries)
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({id}) => id);
  return prependValue(country, codes).map(code => ({
    value: code,
    label: countries[code]?.name ?? code,
  }));
}

export function listTimeZoneOptions({country, timeZone}) {
  const countries = getAllCountries();
  const timeZones = getAllTimezones();
  const names = [
    ...(countries[country]?.timezones ?? []),
    ...Object.keys(timeZones),
  ];
  return prependValue(timeZone, names).map(name => ({
    value: name,
    label: name.replaceAll('_', ' ').replaceAll('/', ' / '),
    description: timeZones[name]?.countries
      .map(code => countries[code].name)
      .join(', '),
  }));
}

export function listLocaleOptions({currency, locale: currentLocale}) {
  return prependValue(currentLocale, Object.keys(LOCALE_NAMES)).map(locale => ({
    value: locale,
    label: joinDetails(
      LOCALE_NAMES[locale],
      formatMoney(EXAMPLE_AMOUNT, {currency, locale}),
    ),
    description: formatDate(EXAMPLE_DATE, {locale}),
  }));
}
