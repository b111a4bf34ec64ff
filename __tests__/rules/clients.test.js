import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment, tryWrite} from '~support/rules/environment';
import {CLIENT_CASES} from '~support/rules/fieldCases';
import {CLIENT_CONTENT, OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeCreates, describeUpdates} from '~support/rules/writeSuites';

const driver = createTableDriver({table: 'clients', fields: CLIENT_CONTENT});
const writeRules = {
  writers: OWNERS,
  changes: {name: 'Dana Okafor'},
  fieldCases: CLIENT_CASES,
  serverFields: {deletedAt: 1},
};

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeCreates(driver, writeRules);
describeUpdates(driver, writeRules);

test('denies a document id that idSchema rejects', async () => {
  expect(await tryWrite('owner', 'clients/a.b', driver.record)).toBe('denied');
});
