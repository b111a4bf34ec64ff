import {randomUUID} from 'node:crypto';
import {runOperation} from '~server/operations/runOperation';

/** `caller` is a member record, a `{uid, email}` user, or null if signed out. */
export function getCallerUser(caller) {
  return caller && {uid: caller.uid ?? caller.id, email: caller.email};
}

export function runOperationAs(context, caller, name, input) {
  return runOperation(context, getCallerUser(caller), {name, input});
}

/**
 * Applies one SyncOp, and returns its `{status, error}`. `payload.updatedAt`
 * defaults to the clock's time; a `payload.createdAt` makes it a create op.
 */
export async function applySyncOpAs(context, member, {payload, ...fields}) {
  const syncOp = {
    id: randomUUID(),
    op: 'upsert',
    ...fields,
    payload: {updatedAt: context.clock.now(), ...payload},
  };
  const {results} = await runOperationAs(context, member, 'applySyncOps', {
    syncOps: [syncOp],
  });
  const [{opId, ...result}] = results;
  return result;
}
