import {randomUUID} from 'node:crypto';
import {runOperation} from '../../functions/src/operations/runOperation.js';
import {TEST_LOGINS} from '../testLogins.js';

export function runOwnerOperation(context, name, input) {
  return runOperation(context, TEST_LOGINS.owner, {name, input});
}

/** Creates a record with a SyncOp, and throws unless the server applies it. */
export async function createOwnerRecord(
  context,
  table,
  {id = randomUUID(), ...content},
) {
  const now = context.clock.now();
  const payload = {...content, createdAt: now, updatedAt: now};
  const {results} = await runOwnerOperation(context, 'applySyncOps', {
    syncOps: [{id: randomUUID(), table, recordId: id, op: 'upsert', payload}],
  });
  if (results[0].status !== 'applied') {
    throw new Error(
      `SyncOp on table ${table} failed: ${JSON.stringify(results[0])}`,
    );
  }
}
