import {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {sumBy} from '~domain/collections';

/** Firestore bills a query without results as one read. */
export async function countDocumentReads(sendRequest) {
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  await sendRequest();
  const results = await Promise.all(
    spies.flatMap(spy => spy.mock.results.map(({value}) => value)),
  );
  jest.restoreAllMocks();
  return sumBy(results.flat(), snapshot => snapshot.size || 1);
}
