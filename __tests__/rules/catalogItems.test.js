import {MAX_DESCRIPTION_LENGTH} from '~domain/limits';
import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {
  AMOUNT_CASES,
  BOOLEAN_CASES,
  createRequiredTextCases,
} from '~support/rules/fieldCases';
import {OWNERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {
  describeCreates,
  describeSoftDeletes,
  describeUpdates,
} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'catalogItems',
  fields: {description: 'Service call', unitPrice: 8500, taxable: true},
});
const writeRules = {
  writers: OWNERS,
  changes: {unitPrice: 9500},
  fieldCases: {
    description: createRequiredTextCases(MAX_DESCRIPTION_LENGTH),
    unitPrice: AMOUNT_CASES,
    taxable: BOOLEAN_CASES,
  },
};

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS});
describeCreates(driver, writeRules);
describeUpdates(driver, writeRules);
describeSoftDeletes(driver, writeRules);
