import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import {AppError} from '~errors/AppError';
import {buildQuery, convertSnapshotToRecord} from './recordQuery';
import {subscribeInPages} from './subscribeInPages';
import {subscribeWithRetry} from './subscribeWithRetry';
import {rejectOnTimeout} from './timeout';

function throwFirestoreError(error) {
  const code =
    error.code === 'unavailable' ? 'needs-connection' : 'request-refused';
  throw new AppError(code, error.message);
}

export function createRecordService({db}) {
  return {
    /** Restarts the listeners now; the SDK's own backoff can last a minute. */
    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },

    /** Calls `onChange` with the server's member record, or null. */
    subscribeToMember(uid, onChange) {
      return subscribeWithRetry(doc(db, 'members', uid), snapshot => {
        if (!snapshot.metadata.fromCache) {
          onChange(
            snapshot.exists() ? convertSnapshotToRecord(snapshot) : null,
          );
        }
      });
    },

    /**
     * Calls `onChange({records, listResultIds, isCurrent})`. `records` are those
     * that changed since the last call, and `listResultIds()` covers the whole
     * result. `isCurrent` is false while the result may be incomplete.
     * A query on `syncedAt` may set `isPaged`, which limits the result to a page
     * and adds `hasNextPage`.
     */
    subscribeToRecords(recordQuery, onChange) {
      const subscribe = recordQuery.isPaged
        ? subscribeInPages
        : subscribeWithRetry;
      return subscribe(buildQuery(db, recordQuery), (snapshot, hasNextPage) => {
        onChange({
          records: snapshot
            .docChanges()
            .filter(change => change.type !== 'removed')
            .map(change => convertSnapshotToRecord(change.doc)),
          listResultIds: () => snapshot.docs.map(({id}) => id),
          isCurrent: !snapshot.metadata.fromCache && !hasNextPage,
          hasNextPage,
        });
      });
    },

    /** Reads a query once, from the server. */
    async listRecords(recordQuery) {
      const request = getDocsFromServer(buildQuery(db, recordQuery));
      const {docs} = await rejectOnTimeout(request.catch(throwFirestoreError));
      return docs.map(convertSnapshotToRecord);
    },

    /**
     * Commits `writes` (`{table, recordId, changes}`) atomically. Offline, a
     * transaction rejects, whereas a batch would wait in the SDK's own queue.
     */
    writeRecords(writes) {
      const commit = runTransaction(
        db,
        async transaction => {
          for (const {table, recordId, changes} of writes) {
            const fields = {...changes, syncedAt: serverTimestamp()};
            transaction.set(doc(db, table, recordId), fields, {
              mergeFields: Object.keys(fields),
            });
          }
        },
        {maxAttempts: 1},
      );
      return rejectOnTimeout(commit.catch(throwFirestoreError));
    },
  };
}
