import {where} from 'firebase/firestore';
import {MAX_NAME_LENGTH} from '~domain/limits';
import {createTableDriver} from '~support/rules/createTableDriver';
import {seedRecords, setUpRulesEnvironment} from '~support/rules/environment';
import {MEDIA_URL_CASES, createTextCases} from '~support/rules/fieldCases';
import {
  CREATED_AT,
  OTHER_BUSINESS_WORK_ORDER_ID,
  OWNERS,
  OWNERS_AND_ASSIGNEES,
  WORK_ORDER,
  WORK_ORDER_ID,
} from '~support/rules/fixtures';
import {
  BUSINESS_FILTER,
  describeReads,
  testQuery,
} from '~support/rules/readSuites';
import {
  describeCreates,
  describeSoftDeletes,
  describeUpdates,
  testCreators,
} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'photos',
  ownerUid: 'assignedCrew',
  fields: {
    workOrderId: WORK_ORDER_ID,
    url: null,
    caption: '',
    takenAt: CREATED_AT,
    uploadState: 'pending',
  },
});
const writeRules = {
  writers: OWNERS_AND_ASSIGNEES,
  changes: {url: '/media/photo', uploadState: 'uploaded'},
  fieldCases: {
    url: MEDIA_URL_CASES,
    caption: createTextCases(MAX_NAME_LENGTH),
    uploadState: {valid: ['pending', 'uploaded', 'failed'], invalid: ['done']},
  },
};

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS_AND_ASSIGNEES, tableReaders: OWNERS});
describeCreates(driver, writeRules);
describeUpdates(driver, writeRules);
describeSoftDeletes(driver, writeRules);

testQuery('by workOrderId', {
  table: 'photos',
  constraints: [BUSINESS_FILTER, where('workOrderId', '==', WORK_ORDER_ID)],
  expectedCallers: OWNERS_AND_ASSIGNEES,
});

describe.each(['missing', OTHER_BUSINESS_WORK_ORDER_ID])(
  'workOrderId %s',
  workOrderId => {
    testCreators(driver, [], {workOrderId});
  },
);

test('denies a change of workOrderId', async () => {
  await seedRecords({'workOrders/secondWorkOrder': WORK_ORDER});

  expect(await driver.tryUpdate({workOrderId: 'secondWorkOrder'})).toBe(
    'denied',
  );
});
