import {createTableDriver} from '~support/rules/createTableDriver';
import {filterAllowed, setUpRulesEnvironment} from '~support/rules/environment';
import {DOCUMENT_SERVER_FIELDS, QUOTE_CASES} from '~support/rules/fieldCases';
import {OWNERS, QUOTE_CONTENT} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {
  describeCreates,
  describeSoftDeletes,
  describeUpdates,
} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'quotes',
  fields: {...QUOTE_CONTENT, status: 'draft'},
});
const writeRules = {
  writers: OWNERS,
  changes: {notes: 'Includes disposal'},
  fieldCases: QUOTE_CASES,
  serverFields: {
    ...DOCUMENT_SERVER_FIELDS,
    status: 'approved',
    revision: 2,
    approvedAt: 1,
    approvalMethod: 'manual',
    approvedName: 'Dana Whitfield',
    approvalSignatureUrl: '/media/signature',
    declinedAt: 1,
    declineReason: 'Too expensive',
    convertedAt: 1,
    invoiceId: 'invoice',
  },
};

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeCreates(driver, writeRules);
describeUpdates(driver, writeRules);
describeSoftDeletes(driver, writeRules);

describe('sent quote', () => {
  const sentQuoteDriver = createTableDriver({
    table: 'quotes',
    fields: {...QUOTE_CONTENT, status: 'sent'},
  });

  describeUpdates(sentQuoteDriver, {
    ...writeRules,
    changes: {pendingRevision: QUOTE_CONTENT},
    fieldCases: {
      pendingRevision: {
        valid: [QUOTE_CONTENT, null],
        invalid: [
          'text',
          {notes: ''},
          {...QUOTE_CONTENT, status: 'approved'},
          {...QUOTE_CONTENT, total: 0.5},
        ],
      },
    },
  });
});

test.each([
  ['notes', ['draft'], 'Includes disposal'],
  ['deletedAt', ['draft'], 1],
  ['status', ['draft'], 'draft'],
  ['pendingRevision', ['sent', 'viewed', 'declined'], QUOTE_CONTENT],
])(
  'allows a write of %s only in status %j',
  async (field, expectedStatuses, value) => {
    const allowedStatuses = await filterAllowed(
      ['draft', 'sent', 'viewed', 'approved', 'declined', 'converted'],
      status =>
        driver.tryUpdate(
          {[field]: value},
          {storedFields: {status, pendingRevision: null}},
        ),
    );

    expect(allowedStatuses).toEqual(expectedStatuses);
  },
);
