import {createTableDriver} from '~support/rules/createTableDriver';
import {
  listAllowedCallers,
  setUpRulesEnvironment,
  tryGet,
  tryWrite,
} from '~support/rules/environment';
import {ACTIVE_MEMBERS, COMMON_FIELDS, MEMBERS} from '~support/rules/fixtures';
import {describeReads} from '~support/rules/readSuites';
import {describeServerOnlyWrites} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'members',
  fields: MEMBERS.assignedCrew,
});

setUpRulesEnvironment();
describeReads(driver, {readers: ACTIVE_MEMBERS});
describeServerOnlyWrites(driver, {active: false});

test.each(['assignedCrew', 'inactiveCrew', 'nonMember'])(
  'allows %s to get their own record',
  async caller => {
    expect(await tryGet(caller, `members/${caller}`)).toBe('allowed');
  },
);

test.each([
  {role: 'owner'},
  {active: true},
  {name: 'Sam'},
  {...COMMON_FIELDS, ...MEMBERS.owner},
])("denies %j on the caller's own record", async changes => {
  expect(
    await listAllowedCallers(caller =>
      tryWrite(caller, `members/${caller}`, changes),
    ),
  ).toEqual([]);
});
