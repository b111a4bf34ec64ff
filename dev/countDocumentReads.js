import {mock} from 'node:test';
import {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {sumBy} from '../functions/domain/collections.js';

/** Firestore bills a query without results as one read. */
export async function countDocumentReads(sendRequest) {
  const spies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  await sendRequest();
  const results = await Promise.all(
    spies.flatMap(spy => spy.mock.calls.map(({result}) => result)),
  );
  mock.reset();
  return sumBy(results.flat(), snapshot => snapshot.size || 1);
}
