import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'archiveItems',
  fields: {kind: 'invoice_pdf', year: 2027, month: 3, fileUrl: '/media/pdf'},
});

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeServerOnlyWrites(driver, {fileUrl: '/media/otherFile'});
