import {Timestamp, where} from 'firebase/firestore';
import {
  createRecordPath,
  listAllowedCallers,
  seedRecords,
  setSubscriptionActive,
  tryGet,
  tryQuery,
} from './environment';
import {BUSINESS_ID, CREATED_AT} from './fixtures';

export const BUSINESS_FILTER = where('businessId', '==', BUSINESS_ID);
const CURSOR_FILTER = where('syncedAt', '>', Timestamp.fromMillis(CREATED_AT));

export function describeInactiveSubscription(defineTests) {
  describe('with an inactive subscription', () => {
    beforeEach(() => setSubscriptionActive(false));
    afterEach(() => setSubscriptionActive(true));
    defineTests();
  });
}

/** Asserts that exactly `expectedCallers` may run the query. */
export function testQuery(description, {table, constraints, expectedCallers}) {
  test(`restricts the query ${description} to [${expectedCallers}]`, async () => {
    expect(
      await listAllowedCallers(caller => tryQuery(caller, table, constraints)),
    ).toEqual(expectedCallers);
  });
}

/** `readers` may get `record`; `tableReaders` may query the business's table. */
export function describeReads(
  {table, record},
  {readers, tableReaders = readers},
) {
  describe('read', () => {
    const recordPath = createRecordPath(table);
    const listReaders = () =>
      listAllowedCallers(caller => tryGet(caller, recordPath));

    beforeAll(() => seedRecords({[recordPath]: record}));

    test(`restricts get to [${readers}]`, async () => {
      expect(await listReaders()).toEqual(readers);
    });

    testQuery('by businessId and syncedAt', {
      table,
      constraints: [BUSINESS_FILTER, CURSOR_FILTER],
      expectedCallers: tableReaders,
    });

    testQuery('without businessId', {
      table,
      constraints: [CURSOR_FILTER],
      expectedCallers: [],
    });

    describeInactiveSubscription(() => {
      test('allows the same readers', async () => {
        expect(await listReaders()).toEqual(readers);
      });
    });
  });
}
