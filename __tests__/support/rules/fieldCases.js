// Boundary values by field, as `{valid, invalid}`. The rules tests and the schema
// tests run the same cases, so a limit that changes in only one of them fails.
import * as limits from '~domain/limits';
import {CURRENCIES} from '~domain/money/currencies';
import {LINE_ITEM} from './fixtures';

export function createTextCases(maxLength) {
  return {
    valid: ['', 'é'.repeat(maxLength)],
    invalid: ['é'.repeat(maxLength + 1), null],
  };
}

export function createRequiredTextCases(maxLength) {
  return {
    valid: ['é'.repeat(maxLength)],
    invalid: [' ', ...createTextCases(maxLength).invalid],
  };
}

function createListCases(maxCount, item) {
  return {
    valid: [[], Array(maxCount).fill(item)],
    invalid: [Array(maxCount + 1).fill(item), 'text'],
  };
}

export const AMOUNT_CASES = {
  valid: [-limits.MAX_AMOUNT, limits.MAX_AMOUNT],
  invalid: [-limits.MAX_AMOUNT - 1, limits.MAX_AMOUNT + 1, 19.99, '1999'],
};

export const BOOLEAN_CASES = {valid: [true, false], invalid: ['true']};

export const EPOCH_MS_CASES = {
  valid: [0, Date.UTC(9999)],
  invalid: [-1, 0.5, Date.UTC(9999) + 1, '2027-03-31'],
};

export const MEDIA_URL_CASES = {
  valid: [null, '/media/file-1_a'],
  invalid: ['', '/media/../members', 'https://example.com/media/file'],
};

const DATE_CASES = {
  valid: ['2028-02-29'],
  invalid: ['2027-13-01', '2027-01-32', '2027-03-31T00:00Z', null],
};

const REMINDER_DAYS_CASES = createListCases(limits.MAX_REMINDER_COUNT, 7);

const CONTACT_CASES = {
  name: createRequiredTextCases(limits.MAX_NAME_LENGTH),
  phone: createTextCases(limits.MAX_PHONE_LENGTH),
  address: createTextCases(limits.MAX_ADDRESS_LENGTH),
  email: {
    valid: [
      '',
      "o'neil+work@example.co.uk",
      '@example.com'.padStart(limits.MAX_EMAIL_LENGTH, 'a'),
    ],
    invalid: [
      'dana',
      'a@example.com,b@example.com',
      '@example.com'.padStart(limits.MAX_EMAIL_LENGTH + 1, 'a'),
    ],
  },
};

export const CLIENT_CASES = {...CONTACT_CASES, archived: BOOLEAN_CASES};

export const BUSINESS_CASES = {
  ...CONTACT_CASES,
  logoUrl: MEDIA_URL_CASES,
  taxNumber: createTextCases(limits.MAX_NAME_LENGTH),
  taxLabel: createRequiredTextCases(limits.MAX_NAME_LENGTH),
  taxRatePct: {
    valid: [0, 9.975, limits.MAX_TAX_RATE_PCT],
    invalid: [-0.001, limits.MAX_TAX_RATE_PCT + 0.001, NaN, '8'],
  },
  currency: {valid: Object.keys(CURRENCIES), invalid: ['XXX', 'usd']},
  termsDays: {
    valid: [0, limits.MAX_TERMS_DAYS],
    invalid: [-1, 1.5, limits.MAX_TERMS_DAYS + 1],
  },
  paymentInstructions: createTextCases(limits.MAX_NOTES_LENGTH),
  termsText: createTextCases(limits.MAX_NOTES_LENGTH),
  template: {valid: ['A', 'B', 'C'], invalid: ['D']},
  invoicePrefix: createTextCases(limits.MAX_PREFIX_LENGTH),
  reminderDays: REMINDER_DAYS_CASES,
  timeZone: {
    valid: ['UTC', 'Etc/GMT+5', 'America/Argentina/Buenos_Aires'],
    invalid: ['', 'Central Time'],
  },
  locale: {valid: ['de', 'es-419', 'zh-Hant-HK'], invalid: ['', 'en_US']},
  country: {valid: ['GB'], invalid: ['gb', 'GBR']},
};

const DOCUMENT_CASES = {
  clientId: {valid: [null, 'client-2'], invalid: ['', 'a/b', '..']},
  lineItems: createListCases(limits.MAX_LINE_ITEM_COUNT, LINE_ITEM),
  notes: createTextCases(limits.MAX_NOTES_LENGTH),
  subtotal: AMOUNT_CASES,
  tax: AMOUNT_CASES,
  total: AMOUNT_CASES,
};

export const QUOTE_CASES = {...DOCUMENT_CASES, validUntil: DATE_CASES};

export const INVOICE_CASES = {
  ...DOCUMENT_CASES,
  dueDate: DATE_CASES,
  reminderDays: REMINDER_DAYS_CASES,
};

/** Server-only fields that quotes and invoices share, with a value for each. */
export const DOCUMENT_SERVER_FIELDS = {
  status: 'sent',
  number: '1001',
  publicToken: 'token',
  issueDate: '2027-03-01',
  sentAt: 1,
  taxRatePct: 0,
  snapshot: {business: {}, client: {}},
  viewedAt: 1,
  emails: [],
  workOrderId: 'workOrder',
};
