import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

setUpRulesEnvironment();

describe.each([
  'signInCodes',
  'files',
  'files/file/chunks',
  'mailJobs',
  'mailQuotas',
  'checkoutSessions',
  'processorAccounts',
  'purchases',
  'businessDeletions',
  'scheduledCursors',
  'unknownCollection',
])('%s', table => {
  const driver = createTableDriver({table, fields: {status: 'queued'}});

  describeReads(driver, {readers: []});
  describeServerOnlyWrites(driver, {status: 'sent'});
});
