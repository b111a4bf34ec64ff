import {where} from 'firebase/firestore';
import {createTableDriver} from '~support/rules/createTableDriver';
import {
  listAllowedCallers,
  setUpRulesEnvironment,
  tryQuery,
} from '~support/rules/environment';
import {
  ACTIVE_MEMBERS,
  OWNERS,
  OWNERS_AND_ASSIGNEES,
  WORK_ORDER,
} from '~support/rules/fixtures';
import {
  BUSINESS_FILTER,
  describeReads,
  testQuery,
} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({table: 'workOrders', fields: WORK_ORDER});

const createAssigneeFilters = uid => [
  BUSINESS_FILTER,
  where('assigneeIds', 'array-contains', uid),
];

setUpRulesEnvironment();
describeReads(driver, {readers: OWNERS_AND_ASSIGNEES, tableReaders: OWNERS});
describeServerOnlyWrites(driver, {status: 'completed'});

testQuery("for one member's assignments", {
  table: 'workOrders',
  constraints: createAssigneeFilters('assignedCrew'),
  expectedCallers: OWNERS_AND_ASSIGNEES,
});

test('allows each active member to query their own assignments', async () => {
  expect(
    await listAllowedCallers(caller =>
      tryQuery(caller, 'workOrders', createAssigneeFilters(caller)),
    ),
  ).toEqual(ACTIVE_MEMBERS);
});
