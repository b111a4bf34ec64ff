import {createTableDriver} from '~support/rules/createTableDriver';
import {filterAllowed, setUpRulesEnvironment} from '~support/rules/environment';
import {DOCUMENT_SERVER_FIELDS, INVOICE_CASES} from '~support/rules/fieldCases';
import {INVOICE_CONTENT, OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {
  describeCreates,
  describeSoftDeletes,
  describeUpdates,
} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'invoices',
  fields: {...INVOICE_CONTENT, status: 'draft', amountPaid: 0},
});
const writeRules = {
  writers: OWNERS,
  changes: {notes: 'Thank you'},
  fieldCases: INVOICE_CASES,
  serverFields: {
    ...DOCUMENT_SERVER_FIELDS,
    quoteId: 'quote',
    amountPaid: 12750,
    paymentIds: ['payment'],
    paidAt: 1,
    voidedAt: 1,
    nextReminderAt: 1,
    lastReminderAt: 1,
    archiveDueAt: 1,
  },
};

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeCreates(driver, writeRules);
describeUpdates(driver, writeRules);
describeSoftDeletes(driver, writeRules);

test.each([
  {total: 1},
  {dueDate: '2027-04-30'},
  {deletedAt: 1},
  {status: 'draft'},
])('allows %j only on a draft', async changes => {
  const allowedStatuses = await filterAllowed(
    ['draft', 'sent', 'viewed', 'partial', 'paid', 'void'],
    status => driver.tryUpdate(changes, {storedFields: {status}}),
  );

  expect(allowedStatuses).toEqual(['draft']);
});

describe.each([
  {amountPaid: 5000},
  {paymentIds: ['payment']},
  {quoteId: 'quote'},
  {workOrderId: 'workOrder'},
])('draft with %j', storedFields => {
  test('allows an edit', async () => {
    expect(await driver.tryUpdate(writeRules.changes, {storedFields})).toBe(
      'allowed',
    );
  });

  test('denies a soft delete', async () => {
    expect(await driver.trySoftDelete({storedFields})).toBe('denied');
  });
});

test('allows a soft delete of a draft with empty references', async () => {
  const storedFields = {
    paymentIds: [],
    quoteId: null,
    workOrderId: null,
    deletedAt: null,
  };

  expect(await driver.trySoftDelete({storedFields})).toBe('allowed');
});
