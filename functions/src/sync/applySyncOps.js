import * as logger from 'firebase-functions/logger';
import {capUpdatedAt} from '../../domain/sync/syncOps.js';
import {convertSnapshotToRecord} from '../firestore/records.js';
import {assertOwnerRole} from '../operations/authorizeCaller.js';
import {OperationError} from '../operations/OperationError.js';
import {SYNC_HANDLERS} from './syncHandlerTable.js';

async function applySyncOp(context, syncOp) {
  if (!Object.hasOwn(SYNC_HANDLERS, syncOp.table)) {
    throw new OperationError(
      'read-only',
      `table must be a key of SYNC_HANDLERS, received ${syncOp.table}`,
    );
  }
  const {access, handler} = SYNC_HANDLERS[syncOp.table];
  if (access !== 'member') {
    assertOwnerRole(context.member);
  }
  return handler(context, capUpdatedAt(syncOp, context.clock.now()));
}

async function readChangedRecords(db, refs) {
  const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
  return snapshots.map(snapshot => ({
    table: snapshot.ref.parent.id,
    record: convertSnapshotToRecord(snapshot),
  }));
}

/**
 * Applies `syncOps` in order, and returns a result for each with the records
 * that changed. A retryable op ends the request, because later ops may depend
 * on it.
 */
export async function applySyncOps(context, {syncOps}) {
  const results = [];
  const changedRefs = [];

  for (const syncOp of syncOps) {
    const opId = syncOp.id;
    try {
      changedRefs.push(...(await applySyncOp(context, syncOp)));
      results.push({opId, status: 'applied'});
    } catch (error) {
      if (!(error instanceof OperationError)) {
        logger.error(`opId ${opId} on table ${syncOp.table} failed`, error);
        results.push({opId, status: 'retryable'});
        break;
      }
      const {code, details} = error;
      results.push({opId, status: 'rejected', error: {code, details}});
    }
  }
  return {results, changes: await readChangedRecords(context.db, changedRefs)};
}
