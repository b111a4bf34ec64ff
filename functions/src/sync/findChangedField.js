import {isDeepStrictEqual} from 'node:util';

/** Returns the first key of `changes` whose value differs in `record`, if any. */
export function findChangedField(record, changes) {
  return Object.keys(changes).find(
    field => !isDeepStrictEqual(record[field], changes[field]),
  );
}
