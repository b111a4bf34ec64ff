import {clientSchema} from '../schemas/client.js';
import {splitSearchWords} from '../search.js';
import {ADDRESS_HEADERS_BY_FIELD, buildAddress} from './addressColumns.js';
import {parseBoolean} from './booleans.js';
import {parseCsv, validateContent} from './parseCsv.js';

const HEADERS_BY_FIELD = {
  name: [
    'Display name',
    'Customer display name',
    'Customer full name',
    'Customer name',
    'Client name',
    'Name',
    'Customer',
    'Client',
    'Full name',
    'Contact name',
  ],
  firstName: ['First name', 'Given name', 'Forename', 'First'],
  middleName: ['Middle name'],
  lastName: ['Last name', 'Family name', 'Surname', 'Last'],
  company: [
    'Company',
    'Company name',
    'Business name',
    'Organization',
    'Organisation',
    'Organization name',
    'Organization 1 - Name',
  ],
  email: [
    'Email',
    'Emails',
    'Email address',
    'Email 1',
    'Email 1 - Value',
    'Main email',
    'Primary email',
    'Customer email',
    'Client email',
    'Contact email',
    'Work email',
    'Home email',
    'Email 2 - Value',
    'Email 2 address',
  ],
  phone: [
    'Phone',
    'Phone number',
    'Phone no',
    'Phone 1',
    'Main phone',
    'Primary phone',
    'Customer phone',
    'Client phone',
    'Contact phone',
    'Contact number',
    'Mobile',
    'Mobile phone',
    'Mobile number',
    'Cell',
    'Cell phone',
    'Telephone',
    'Telephone number',
    'Tel',
    'Home phone',
    'Home number',
    'Work phone',
    'Work number',
    'Business phone',
    'Other phone',
  ],
  phoneList: [
    'Phone numbers',
    'Phone 1 - Value',
    'Phone 2 - Value',
    'Main phone #s',
    'Mobile phone #s',
    'Home phone #s',
    'Work phone #s',
    'Other phone #s',
  ],
  archived: ['Archived'],
  ...ADDRESS_HEADERS_BY_FIELD,
};

const LABELS_BY_FIELD = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
};

const LIST_SEPARATOR = /:::|[,;\n]/;
const PHONE_LABEL = /\b(?:phone|mobile|other)\s*:/i;
const FAX_NUMBER = /\bfax\s*:[^a-z]*/i;
const EMAIL_PLACEHOLDER = /^(?:#?n\/?a|none|null|[-–—]+)$/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;

/** QuickBooks ends a report with its date and time, in the name column. */
const REPORT_TIMESTAMP = /\b20\d\d\b.{0,12}\d:\d\d/;

function buildName({name, firstName, middleName, lastName, company}) {
  // In a file with the columns Name and Surname, Name is the first name.
  if (name && lastName && firstName === undefined && !name.includes(lastName)) {
    return `${name} ${lastName}`;
  }
  return (
    name ||
    [firstName, middleName, lastName].filter(Boolean).join(' ') ||
    company
  );
}

function findNonEmptyText(texts) {
  return texts.find(text => text.trim())?.trim() ?? '';
}

function getFirstEmail({email = ''}) {
  const address =
    /<([^<>]+)>/.exec(email)?.[1] ??
    findNonEmptyText(email.split(LIST_SEPARATOR));
  return EMAIL_PLACEHOLDER.test(address) ? '' : address;
}

function getFirstPhone({phone, phoneList = ''}) {
  return (
    phone ||
    findNonEmptyText(
      phoneList
        .replace(FAX_NUMBER, '')
        .split(LIST_SEPARATOR)
        .flatMap(text => text.split(PHONE_LABEL)),
    )
  );
}

function parseValues(values) {
  const name = buildName(values);
  const phone = getFirstPhone(values);
  if (!name) {
    return {reason: 'Has no name'};
  }
  if (REPORT_TIMESTAMP.test(name)) {
    return {reason: 'Looks like a report’s date'};
  }
  if (SCIENTIFIC_NOTATION.test(phone)) {
    return {
      reason: `A spreadsheet shortened the phone number to ${phone}. Format that column as text.`,
    };
  }
  return validateContent(
    clientSchema,
    {
      name,
      email: getFirstEmail(values),
      phone,
      address: buildAddress(values),
      archived: parseBoolean(values.archived ?? '') ?? false,
    },
    LABELS_BY_FIELD,
  );
}

function getKeys({name, email, phone, address}) {
  const nameKey = splitSearchWords(name).join(' ');
  const detailKeys = [
    email,
    phone.replace(/\D/g, ''),
    splitSearchWords(address.replace(/[.,]/g, ' ')).join(' '),
  ];
  return {
    key: [nameKey, ...detailKeys].join('\n'),
    similarityKeys: detailKeys.filter(Boolean).map(key => `${nameKey}\n${key}`),
  };
}

export const CLIENT_CSV_FORMAT = {
  headersByField: HEADERS_BY_FIELD,
  hasRequiredFields: fields =>
    ['name', 'firstName', 'lastName', 'company'].some(field => field in fields),
  requiredColumns: ['Name'],
  parseValues,
  getKeys,
};

/** Only an archived client has the `archived` field. Throws a CsvError. */
export function parseClientCsv(text) {
  const {contents, skippedRows} = parseCsv(text, {format: CLIENT_CSV_FORMAT});
  const clients = contents.map(({archived, ...contact}) =>
    archived ? {...contact, archived} : contact,
  );
  return {clients, skippedRows};
}
