import {Timestamp} from 'firebase/firestore';
import {MINUTE_MS} from '~domain/dates/durations';
import {MAX_GROUP_OP_COUNT} from '~domain/sync/syncOps';
import {
  createRecordPath,
  filterAllowed,
  listAllowedCallers,
  tryHardDelete,
  tryTransaction,
  tryWrite,
} from './environment';
import {CREATED_AT, OTHER_BUSINESS_ID, UPDATED_AT} from './fixtures';
import {describeInactiveSubscription} from './readSuites';

/** `tryFields(fields)` performs a valid create or update with `fields` added. */
function testWriteConditions(
  driver,
  tryFields,
  {serverFields, inactiveSubscriptionOutcome = 'denied'},
) {
  const deniedFields = {
    ...serverFields,
    [driver.ownerField]: 'secondOwner',
    businessId: OTHER_BUSINESS_ID,
    syncedAt: Timestamp.fromMillis(UPDATED_AT),
    unknownField: true,
  };

  test.each(Object.entries(deniedFields))(
    'denies a caller-chosen %s',
    async (field, value) => {
      expect(await tryFields({[field]: value})).toBe('denied');
    },
  );

  test.each([
    [4, 'allowed'],
    [7, 'denied'],
  ])('updatedAt %i minutes ahead is %s', async (minuteCount, expected) => {
    const updatedAt = Date.now() + minuteCount * MINUTE_MS;

    expect(await tryFields({updatedAt})).toBe(expected);
  });

  test('denies a fractional updatedAt', async () => {
    expect(await tryFields({updatedAt: UPDATED_AT + 0.5})).toBe('denied');
  });

  describeInactiveSubscription(() => {
    test(`the write is ${inactiveSubscriptionOutcome}`, async () => {
      expect(await tryFields({})).toBe(inactiveSubscriptionOutcome);
    });
  });
}

function testHardDeleteDenial(driver) {
  test('denies a hard delete to every caller', async () => {
    const recordPath = await driver.seedRecord();

    expect(
      await listAllowedCallers(caller => tryHardDelete(caller, recordPath)),
    ).toEqual([]);
  });
}

export function testCreators(driver, expectedCallers, overrides) {
  test(`restricts create to [${expectedCallers}]`, async () => {
    expect(
      await listAllowedCallers(caller => driver.tryCreate(overrides, {caller})),
    ).toEqual(expectedCallers);
  });
}

/** `writers` may write their own records; nobody may write `serverFields`. */
export function describeCreates(driver, {writers, serverFields}) {
  const {table, record, ownerUid} = driver;

  describe('create', () => {
    testCreators(driver, writers);

    test('requires every field', async () => {
      const optionalFields = await filterAllowed(Object.keys(record), field => {
        const recordPath = createRecordPath(table);
        const {[field]: omittedValue, ...fields} =
          driver.buildRecord(recordPath);
        return tryWrite(ownerUid, recordPath, fields);
      });

      expect(optionalFields).toEqual([]);
    });

    test('allows a full group in one transaction, and its replay', async () => {
      const group = Object.fromEntries(
        Array.from({length: MAX_GROUP_OP_COUNT}, () =>
          createRecordPath(table),
        ).map(recordPath => [recordPath, driver.buildRecord(recordPath)]),
      );

      expect(await tryTransaction(ownerUid, group)).toBe('allowed');
      expect(await tryTransaction(ownerUid, group)).toBe('allowed');
    });

    testWriteConditions(driver, driver.tryCreate, {serverFields});
  });
}

/** `changes` is a valid edit; `fieldCases` is a table from fieldCases.js. */
export function describeUpdates(
  driver,
  {writers, changes, fieldCases, ...conditions},
) {
  const {ownerUid, ownerField} = driver;
  const tryFields = fields => driver.tryUpdate({...changes, ...fields});

  describe('update', () => {
    test(`allows only the member in ${ownerField}`, async () => {
      expect(
        await listAllowedCallers(caller => driver.tryUpdate(changes, {caller})),
      ).toEqual([ownerUid]);
    });

    test(`denies a caller who overwrites ${ownerField} with their uid`, async () => {
      const caller = 'secondOwner';

      expect(
        await driver.tryUpdate({...changes, [ownerField]: caller}, {caller}),
      ).toBe('denied');
    });

    test(`restricts an update of the caller's own record to [${writers}]`, async () => {
      expect(
        await listAllowedCallers(caller =>
          driver.tryUpdate(changes, {
            caller,
            storedFields: {[ownerField]: caller},
          }),
        ),
      ).toEqual(writers);
    });

    test('allows a replay with an equal updatedAt', async () => {
      expect(
        await driver.tryUpdate(
          {...changes, updatedAt: UPDATED_AT},
          {storedFields: changes},
        ),
      ).toBe('allowed');
    });

    test('denies a stale updatedAt', async () => {
      expect(await tryFields({updatedAt: UPDATED_AT - 1})).toBe('denied');
    });

    test('denies a change of createdAt', async () => {
      expect(await tryFields({createdAt: CREATED_AT + 1})).toBe('denied');
    });

    test.each(Object.entries(fieldCases))(
      'validates %s',
      async (field, {valid, invalid}) => {
        const recordPath = await driver.seedRecord();

        const allowedValues = await filterAllowed(
          [...valid, ...invalid],
          value =>
            tryWrite(ownerUid, recordPath, {
              [field]: value,
              updatedAt: UPDATED_AT + 1,
            }),
        );

        expect(allowedValues).toEqual(valid);
      },
    );

    testWriteConditions(driver, tryFields, conditions);
    testHardDeleteDenial(driver);
  });
}

export function describeSoftDeletes(driver, {changes}) {
  const tombstone = {deletedAt: UPDATED_AT + 1, updatedAt: UPDATED_AT + 1};

  describe('soft delete', () => {
    test('allows only the member in ownerId', async () => {
      expect(
        await listAllowedCallers(caller => driver.trySoftDelete({caller})),
      ).toEqual([driver.ownerUid]);
    });

    test('allows a replay', async () => {
      expect(await driver.trySoftDelete({storedFields: tombstone})).toBe(
        'allowed',
      );
    });

    test('denies a deletedAt that is not an integer', async () => {
      expect(await driver.tryUpdate({deletedAt: true})).toBe('denied');
    });

    test.each([changes, {deletedAt: null}])(
      'denies %j on a tombstone',
      async fields => {
        expect(await driver.tryUpdate(fields, {storedFields: tombstone})).toBe(
          'denied',
        );
      },
    );
  });
}

export function describeServerOnlyWrites(driver, changes) {
  describe('write', () => {
    testCreators(driver, []);

    test('denies an update to every caller', async () => {
      const recordPath = await driver.seedRecord();

      expect(
        await listAllowedCallers(caller =>
          tryWrite(caller, recordPath, changes),
        ),
      ).toEqual([]);
    });

    testHardDeleteDenial(driver);
  });
}
