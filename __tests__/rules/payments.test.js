import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'payments',
  fields: {
    invoiceId: 'invoice',
    amount: 5000,
    method: 'cash',
    recordedBy: 'owner',
  },
});

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeServerOnlyWrites(driver, {amount: 1});
