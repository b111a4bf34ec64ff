import {joinNonEmpty} from '../text.js';

/** The header prefixes of a file's addresses. A job site precedes a billing address. */
const ADDRESS_PREFIXES = [
  'Service',
  'Property',
  'Site',
  'Job',
  '',
  'Customer',
  'Client',
  'Address 1', // Google Contacts, Housecall Pro
  'SA', // Xero's street address
  'Home',
  'Shipping',
  'Ship',
  'Business',
  'Work',
  'Mailing',
  'Postal',
  'Billing',
  'Bill',
  'PO', // Xero's postal address
  'Other',
];

const HEADERS_BY_PART = {
  formatted: ['Formatted', 'Full address'],
  line1: [
    'Street',
    'Street address',
    'Street 1',
    'Street line 1',
    'Address line 1',
    'Address 1',
    'Address',
    'To 1', // QuickBooks Desktop: `Bill to 1` to `Bill to 5`
  ],
  line2: [
    'Street 2',
    'Street line 2',
    'Address line 2',
    'Address 2',
    'Unit',
    'Suite',
    'Apt',
    'Extended address',
    'To 2',
  ],
  line3: ['Street 3', 'Address line 3', 'Address 3', 'To 3'],
  line4: ['Address line 4', 'To 4'],
  line5: ['To 5'],
  city: ['City', 'Town', 'Town/City', 'City/Town', 'Suburb'],
  region: [
    'State',
    'Province',
    'State/Province',
    'Province/State',
    'Region',
    'County',
  ],
  postalCode: [
    'ZIP',
    'ZIP code',
    'Postal code',
    'Postcode',
    'ZIP/Postal code',
    'Postal/ZIP code',
  ],
  country: ['Country', 'Country/Region'],
};

/** For each address, an object of part → field name. */
const ADDRESS_FIELDS = ADDRESS_PREFIXES.map(prefix =>
  Object.fromEntries(
    Object.keys(HEADERS_BY_PART).map(part => [part, `${prefix}.${part}`]),
  ),
);

export const ADDRESS_HEADERS_BY_FIELD = Object.fromEntries(
  ADDRESS_PREFIXES.flatMap((prefix, index) =>
    Object.entries(HEADERS_BY_PART).map(([part, headers]) => [
      ADDRESS_FIELDS[index][part],
      headers.map(header => `${prefix} ${header}`),
    ]),
  ),
);

/** Returns a row's first address. It never mixes the parts of two addresses. */
export function buildAddress(values) {
  const fields =
    ADDRESS_FIELDS.find(
      ({formatted, line1}) => values[formatted] || values[line1],
    ) ??
    ADDRESS_FIELDS.find(
      ({city, postalCode}) => values[city] || values[postalCode],
    );
  if (!fields) {
    return '';
  }
  // Google Contacts joins several addresses in each cell.
  const isList =
    fields === ADDRESS_FIELDS[ADDRESS_PREFIXES.indexOf('Address 1')];
  const getPart = part =>
    isList
      ? values[fields[part]]?.split(':::')[0].trim()
      : values[fields[part]];

  return (
    getPart('formatted') ||
    joinNonEmpty(
      [
        ...['line1', 'line2', 'line3', 'line4', 'line5', 'city'].map(getPart),
        joinNonEmpty([getPart('region'), getPart('postalCode')], ' '),
        getPart('country'),
      ],
      ', ',
    )
  );
}
