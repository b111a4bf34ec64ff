import {businessSchema, businessSetupSchema} from '~domain/schemas/business';
import {clientSchema} from '~domain/schemas/client';
import {
  invoiceSchema,
  lineItemSchema,
  quoteSchema,
} from '~domain/schemas/document';
import {manualPaymentSchema} from '~domain/schemas/payment';
import {
  BUSINESS_CASES,
  CLIENT_CASES,
  INVOICE_CASES,
  QUOTE_CASES,
} from '~support/rules/fieldCases';
import {
  BUSINESS_CONTENT,
  CLIENT_CONTENT,
  INVOICE_CONTENT,
  LINE_ITEM,
  QUOTE_CONTENT,
} from '~support/rules/fixtures';

/** Each schema with a valid input. */
const FIXTURES = {
  business: [businessSchema, BUSINESS_CONTENT],
  setup: [businessSetupSchema, {...BUSINESS_CONTENT, ownerName: 'Luis'}],
  client: [clientSchema, CLIENT_CONTENT],
  quote: [quoteSchema, QUOTE_CONTENT],
  invoice: [invoiceSchema, INVOICE_CONTENT],
  lineItem: [lineItemSchema, LINE_ITEM],
  payment: [
    manualPaymentSchema,
    {invoiceId: 'invoice', amount: 1, method: 'cash', paidAt: 0, note: ''},
  ],
};

function parseWithOverrides(schemaName, overrides) {
  const [schema, validInput] = FIXTURES[schemaName];
  return schema.safeParse({...validInput, ...overrides});
}

describe.each([
  ['business', BUSINESS_CASES],
  ['client', CLIENT_CASES],
  ['quote', QUOTE_CASES],
  ['invoice', INVOICE_CASES],
])('%s schema', (schemaName, fieldCases) => {
  test.each(Object.entries(fieldCases))(
    'accepts the same boundary values of %s as the rules',
    (field, {valid, invalid}) => {
      const acceptedValues = [...valid, ...invalid].filter(
        value => parseWithOverrides(schemaName, {[field]: value}).success,
      );

      expect(acceptedValues).toEqual(valid);
    },
  );
});

test.each(Object.keys(FIXTURES))(
  '%s schema strips server-only fields',
  schemaName => {
    const [, validInput] = FIXTURES[schemaName];
    const serverFields = {status: 'paid', subscriptionActive: true};

    expect(parseWithOverrides(schemaName, serverFields).data).toEqual(
      validInput,
    );
  },
);

const QUANTITY_MESSAGE = 'Enter a quantity above 0, with up to 3 decimals';
const RATE_MESSAGE = 'Enter a rate from 0 to 30, with up to 3 decimals';

test.each([
  ['business', 'name', ' ', 'Enter your business name'],
  ['business', 'taxRatePct', 31, RATE_MESSAGE],
  ['business', 'taxRatePct', 8.2555, RATE_MESSAGE],
  ['business', 'taxRatePct', null, RATE_MESSAGE],
  ['business', 'termsDays', 91, 'Enter a number of days from 0 to 90'],
  ['business', 'currency', 'XXX', 'Choose a currency'],
  ['business', 'timeZone', 'America/Unknown', 'Choose a time zone'],
  ['setup', 'ownerName', '', 'Enter your name'],
  ['client', 'phone', '5'.repeat(51), 'Use at most 50 characters'],
  ['client', 'email', 'dana@', 'Enter an email like name@example.com'],
  ['quote', 'validUntil', '2027-02-29', 'Choose a date'],
  ['invoice', 'dueDate', null, 'Choose a date'],
  ['invoice', 'reminderDays', [91], 'Choose up to 90 days from the due date'],
  ['lineItem', 'description', '', 'Describe the work or the part'],
  ['lineItem', 'qty', 0, QUANTITY_MESSAGE],
  ['lineItem', 'qty', 0.3333, QUANTITY_MESSAGE],
  ['lineItem', 'qty', NaN, QUANTITY_MESSAGE],
  ['lineItem', 'qty', 1e9, 'Enter at most 999,999,999'],
  ['lineItem', 'unitPrice', NaN, 'Enter a valid amount'],
  ['lineItem', 'unitPrice', 1e11, 'An amount can have at most 11 digits'],
  ['payment', 'amount', 0, 'Enter an amount above 0'],
])(
  '%s schema reports %s = %p on that field',
  (schemaName, field, value, expectedMessage) => {
    const {error} = parseWithOverrides(schemaName, {[field]: value});

    expect(error.flatten().fieldErrors).toEqual({[field]: [expectedMessage]});
  },
);

test('payment schema rejects the method online', () => {
  expect(parseWithOverrides('payment', {method: 'online'}).success).toBe(false);
});
