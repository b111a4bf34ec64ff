import {Readable} from 'node:stream';
import {
  Firestore,
  Query,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

/** `expectRecoveryFromEachFault` runs a scenario dozens of times. */
export const FAULT_TEST_TIMEOUT_MS = 240000;

const FAULT_MARKER = 'injected fault';

function interceptMethod(target, methodName, intercept) {
  const method = target[methodName];
  return jest.spyOn(target, methodName).mockImplementation(function (...args) {
    return intercept(method.bind(this), ...args);
  });
}

/**
 * Calls `shouldInject(faultName)` at each point where a call can fail, and
 * returns the spies. A DocumentReference uses `getAll` and `commit`.
 */
function interceptCalls({db, mailer}, shouldInject) {
  function throwIfSelected(faultName) {
    if (shouldInject(faultName)) {
      throw new Error(`${FAULT_MARKER}: ${faultName}`);
    }
  }
  async function interceptRead(read, ...args) {
    throwIfSelected('failed read');
    return read(...args);
  }
  async function* interceptStream(createStream) {
    throwIfSelected('failed read');
    yield* createStream();
  }
  async function interceptWrite(write, ...args) {
    throwIfSelected('failed write');
    const result = await write(...args);
    throwIfSelected('lost write response');
    return result;
  }
  async function interceptTransaction(runTransaction, callback, options) {
    const result = await runTransaction(async transaction => {
      const callbackResult = await callback(transaction);
      throwIfSelected('failed commit');
      return callbackResult;
    }, options);
    throwIfSelected('lost commit response');
    // The SDK calls `callback` again if the error code is retryable.
    return shouldInject('lost commit response with an SDK retry')
      ? runTransaction(callback, options)
      : result;
  }

  // firebase-admin does not export the AggregateQuery class.
  const aggregateQuery = db.collection('invoices').count();
  return [
    [Firestore.prototype, 'getAll', interceptRead],
    [Query.prototype, 'get', interceptRead],
    [
      Query.prototype,
      'stream',
      stream => Readable.from(interceptStream(stream)),
    ],
    [Object.getPrototypeOf(aggregateQuery), 'get', interceptRead],
    [Transaction.prototype, 'get', interceptRead],
    [Transaction.prototype, 'getAll', interceptRead],
    [WriteBatch.prototype, 'commit', interceptWrite],
    [Firestore.prototype, 'recursiveDelete', interceptWrite],
    [mailer, 'sendMail', interceptWrite],
    [Firestore.prototype, 'runTransaction', interceptTransaction],
  ].map(args => interceptMethod(...args));
}

/** Returns the injected fault's name, or null if `faultIndex` was not reached. */
async function runWithFault(fixture, runSteps, faultIndex) {
  const faultNames = [];
  const spies = interceptCalls(fixture.context, faultName => {
    faultNames.push(faultName);
    return faultNames.length === faultIndex + 1;
  });
  try {
    await runSteps(fixture);
  } catch (error) {
    // `recursiveDelete` wraps an error, and keeps only its stack.
    if (!error.stack.includes(FAULT_MARKER)) {
      throw error;
    }
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
  return faultNames[faultIndex] ?? null;
}

/**
 * For each point at which `runSteps` can fail: creates a fixture, calls
 * `runSteps` with that one fault and `retrySteps` with none, and expects the
 * result of `readState` to equal `expectedState`.
 */
export async function expectRecoveryFromEachFault(
  {createFixture, runSteps, retrySteps = runSteps, readState},
  expectedState,
) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const fixture = await createFixture();
    const faultName = await runWithFault(fixture, runSteps, faultIndex);
    if (!faultName) {
      expect(faultIndex).toBeGreaterThan(0);
      return;
    }
    try {
      await retrySteps(fixture);
      expect(await readState(fixture)).toEqual(expectedState);
    } catch (cause) {
      throw new Error(
        `no recovery from faultIndex ${faultIndex} (${faultName})`,
        {cause},
      );
    }
  }
}
