import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'invites',
  fields: {email: 'sam@example.com', role: 'crew', status: 'pending'},
});

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeServerOnlyWrites(driver, {role: 'owner'});
