import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import {
  BUSINESS_ID,
  CALLERS,
  COMMON_FIELDS,
  MEMBERS,
  OTHER_BUSINESS_ID,
  OTHER_BUSINESS_WORK_ORDER_ID,
  WORK_ORDER,
  WORK_ORDER_ID,
} from './fixtures';

const RULES_PATH = path.join(__dirname, '../../../firestore.rules');

// Jest gives each test file its own instance of this module.
let environment;
const databaseByCaller = {};

/** Loads the rules and the fixtures into a project of the test file's own. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs a warning for every denied request.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID()}`,
      firestore: {rules: await readFile(RULES_PATH, 'utf8')},
    });
    for (const caller of CALLERS) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      databaseByCaller[caller] = context.firestore();
    }
    await seedRecords({
      ...Object.fromEntries(
        Object.entries(MEMBERS).map(([uid, member]) => [
          `members/${uid}`,
          member,
        ]),
      ),
      [`businesses/${BUSINESS_ID}`]: {subscriptionActive: true},
      [`businesses/${OTHER_BUSINESS_ID}`]: {
        businessId: OTHER_BUSINESS_ID,
        subscriptionActive: true,
      },
      [`workOrders/${WORK_ORDER_ID}`]: WORK_ORDER,
      [`workOrders/${OTHER_BUSINESS_WORK_ORDER_ID}`]: {
        ...WORK_ORDER,
        businessId: OTHER_BUSINESS_ID,
      },
    });
  });

  afterAll(() => environment.cleanup());
}

export function createRecordPath(table) {
  return `${table}/${randomUUID()}`;
}

/** Writes as the server does, without rules. `options` are those of `set`. */
export function seedRecords(fieldsByPath, options = {}) {
  return environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [recordPath, fields] of Object.entries(fieldsByPath)) {
      batch.set(
        doc(db, recordPath),
        {...COMMON_FIELDS, ...fields, syncedAt: serverTimestamp()},
        options,
      );
    }
    return batch.commit();
  });
}

export function setSubscriptionActive(subscriptionActive) {
  return seedRecords(
    {[`businesses/${BUSINESS_ID}`]: {subscriptionActive}},
    {merge: true},
  );
}

/** Resolves to `allowed` or `denied`, as do the `try` functions below. */
async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}

export function tryGet(caller, recordPath) {
  return getOutcome(
    getDocFromServer(doc(databaseByCaller[caller], recordPath)),
  );
}

export function tryQuery(caller, table, constraints) {
  const tableRef = collection(databaseByCaller[caller], table);
  return getOutcome(getDocsFromServer(query(tableRef, ...constraints)));
}

/** Writes as the phone's sync queue does: one write-only transaction. */
export function tryTransaction(caller, changesByPath) {
  const db = databaseByCaller[caller];
  return getOutcome(
    runTransaction(db, async transaction => {
      for (const [recordPath, changes] of Object.entries(changesByPath)) {
        const fields = {syncedAt: serverTimestamp(), ...changes};
        transaction.set(doc(db, recordPath), fields, {
          mergeFields: Object.keys(fields),
        });
      }
    }),
  );
}

export function tryWrite(caller, recordPath, changes) {
  return tryTransaction(caller, {[recordPath]: changes});
}

export function tryHardDelete(caller, recordPath) {
  return getOutcome(deleteDoc(doc(databaseByCaller[caller], recordPath)));
}

/** Returns those of `inputs` for which `tryRequest(input)` is allowed. */
export async function filterAllowed(inputs, tryRequest) {
  const allowedInputs = [];
  for (const input of inputs) {
    if ((await tryRequest(input)) === 'allowed') {
      allowedInputs.push(input);
    }
  }
  return allowedInputs;
}

export function listAllowedCallers(tryRequest) {
  return filterAllowed(CALLERS, tryRequest);
}
