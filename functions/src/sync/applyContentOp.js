import {getOpChanges, isCreateOp} from '../../domain/sync/syncOps.js';
import {
  createRecord,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {assertNoIssue, parseInput} from '../operations/parseInput.js';
import {findChangedField} from './findChangedField.js';

/** True if the op's effect is stored already, as after a lost response. */
function isAlreadyApplied(stored, syncOp, content) {
  if (syncOp.op === 'delete') {
    return Boolean(stored.deletedAt);
  }
  if (isCreateOp(syncOp) && syncOp.payload.updatedAt <= stored.updatedAt) {
    return true;
  }
  return !findChangedField(stored, content);
}

/**
 * Applies a SyncOp to a record's content with last-write-wins, and returns the
 * changed references.
 *
 * - `schema` lists the content fields.
 * - `initialFields` are the server fields of a new record. Without them the
 *   op cannot create one.
 * - `findIssue(record)` returns a `{field, message}` that `schema` cannot
 *   detect in the resulting record, or null.
 * - `prepareUpdate(record, changes, transaction)` throws if `record` does not
 *   accept `changes`, and may return server fields to write with them.
 */
export async function applyContentOp(
  {db, member},
  syncOp,
  {schema, initialFields, ownerField = 'ownerId', findIssue, prepareUpdate},
) {
  const {businessId} = member;
  const {createdAt, updatedAt} = syncOp.payload;
  const ref = db.doc(`${syncOp.table}/${syncOp.recordId}`);

  await db.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    if (!snapshot.exists && initialFields && isCreateOp(syncOp)) {
      const initialContent = parseInput(schema, syncOp.payload);
      assertNoIssue(findIssue?.(initialContent));
      createRecord(transaction, ref, {
        ...initialContent,
        ...initialFields,
        businessId,
        [ownerField]: member.id,
        createdAt,
        updatedAt,
      });
      return;
    }

    const content = parseInput(schema.partial(), syncOp.payload);
    const stored = snapshot.data();
    if (
      stored?.businessId === businessId &&
      isAlreadyApplied(stored, syncOp, content)
    ) {
      return;
    }

    const record = requireRecord(snapshot, businessId);
    const changes = getOpChanges({
      op: syncOp.op,
      payload: {...content, updatedAt},
    });
    const serverFields = prepareUpdate?.(record, changes, transaction);
    if (syncOp.op !== 'delete') {
      assertNoIssue(findIssue?.({...record, ...changes}));
    }
    if (updatedAt < record.updatedAt) {
      throw new OperationError(
        'stale-write',
        `updatedAt ${updatedAt} is older than ${record.updatedAt} of ${ref.path}`,
      );
    }
    updateRecord(transaction, ref, {...changes, ...serverFields});
  });
  return [ref];
}

/** A `prepareUpdate` step for tables whose records no SyncOp may delete. */
export function assertNotDeletion(record, changes) {
  if (changes.deletedAt !== undefined) {
    throw new OperationError(
      'read-only',
      `recordId ${record.id} cannot be deleted by a SyncOp`,
    );
  }
}
