import {randomUUID} from 'node:crypto';
import {runOperation} from '../../functions/src/operations/runOperation.js';
import {TEST_LOGINS} from '../testLogins.js';

export function runOwnerOperation(context, name, input) {
  return runOperation(context, TEST_LOGINS.owner, {name, input});
}

/** Writes `fields` with a SyncOp of `user`, and throws unless the server applies it. */
export async function applySeedOp(context, user, table, {id, ...fields}) {
  const payload = {...fields, updatedAt: context.clock.now()};
  const syncOps = [
    {id: randomUUID(), table, recordId: id, op: 'upsert', payload},
  ];
  const {results} = await runOperation(context, user, {
    name: 'applySyncOps',
    input: {syncOps},
  });
  if (results[0].status !== 'applied') {
    throw new Error(
      `SyncOp on table ${table} failed: ${JSON.stringify(results[0])}`,
    );
  }
}

export function createOwnerRecord(context, table, fields) {
  return applySeedOp(context, TEST_LOGINS.owner, table, {
    id: randomUUID(),
    ...fields,
    createdAt: context.clock.now(),
  });
}
