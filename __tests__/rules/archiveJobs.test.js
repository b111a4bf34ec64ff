import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'archiveJobs',
  fields: {kind: 'year_close', deadlineAt: 1},
});

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeServerOnlyWrites(driver, {deadlineAt: 2});
