import {clientSchema} from '../schemas/client.js';
import {splitSearchWords} from '../search.js';
import {isInactive} from './activeStatus.js';
import {buildAddress} from './addressColumns.js';
import {parseBoolean} from './booleans.js';
import {CLIENT_HEADERS_BY_FIELD} from './clientColumns.js';
import {parseCsv, TOTAL_LABEL, validateContent} from './parseCsv.js';

const LABELS_BY_FIELD = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
};

const LIST_SEPARATOR = /:::|[,;\n]/;
const PHONE_LABEL = /\b(?:phone|mobile|other)\s*:/i;
const FAX_NUMBER = /\bfax\s*:[^a-z]*/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;

/** A placeholder, or the directory name that Outlook exports for a colleague. */
const NON_EMAIL = /^(?:#?n\/?a|none|null|[-–—]+|\/o=.*)$/i;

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
  return NON_EMAIL.test(address) ? '' : address;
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

/** A footer has no `details` other than a row count, unlike a client named Total. */
function findFooterReason(name, details) {
  if (details.some(text => text && !/^\d{1,5}$/.test(text))) {
    return null;
  }
  if (TOTAL_LABEL.test(name)) {
    return 'Looks like a total row';
  }
  return REPORT_TIMESTAMP.test(name) ? 'Looks like a report’s date' : null;
}

function parseValues(values) {
  const {archived = '', activeStatus} = values;
  const name = buildName(values);
  const email = getFirstEmail(values);
  const phone = getFirstPhone(values);
  const address = buildAddress(values);
  if (!name) {
    return {reason: 'Has no name'};
  }
  const footerReason = findFooterReason(name, [
    email,
    phone,
    address,
    archived,
  ]);
  if (footerReason) {
    return {reason: footerReason};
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
      email,
      phone,
      address,
      archived: parseBoolean(archived) ?? isInactive(activeStatus),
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
  headersByField: CLIENT_HEADERS_BY_FIELD,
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
