import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {BUSINESS_CASES} from '~support/rules/fieldCases';
import {
  ACTIVE_MEMBERS,
  BUSINESS_CONTENT,
  BUSINESS_ID,
  OWNERS,
} from '~support/rules/fixtures';
import {
  describeInactiveSubscription,
  describeReads,
} from '~support/rules/readSuites';
import {describeUpdates, testCreators} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'businesses',
  fields: {...BUSINESS_CONTENT, currencyLocked: false},
  getRecordPath: () => `businesses/${BUSINESS_ID}`,
});

setUpRulesEnvironment();
describeReads(driver, {readers: ACTIVE_MEMBERS});
testCreators(driver, []);
describeUpdates(driver, {
  writers: OWNERS,
  changes: {name: 'Reyes Heating'},
  fieldCases: BUSINESS_CASES,
  serverFields: {
    nextNumber: 2000,
    nextQuoteNumber: 2000,
    currencyLocked: true,
    processorAccountId: 'acct_1',
    processorStatus: 'active',
    clientFeeEnabled: true,
    subscriptionActive: false,
    subscription: {state: 'active'},
    deletedAt: 1,
  },
});

test.each([
  [{currency: 'EUR'}, 'denied'],
  [{currency: 'EUR', currencyLocked: false}, 'denied'],
  [{currency: 'USD', name: 'Reyes Heating'}, 'allowed'],
])('with currencyLocked, %j is %s', async (changes, expected) => {
  expect(
    await driver.tryUpdate(changes, {storedFields: {currencyLocked: true}}),
  ).toBe(expected);
});

describeInactiveSubscription(() => {
  test('denies setting subscriptionActive', async () => {
    expect(await driver.tryUpdate({subscriptionActive: true})).toBe('denied');
  });
});
