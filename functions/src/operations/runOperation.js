import {authorizeCaller} from './authorizeCaller.js';
import {OperationError} from './OperationError.js';
import {OPERATIONS} from './operationTable.js';
import {parseInput} from './parseInput.js';

/** Checks the caller and the input, then calls the handler of `name`. */
export async function runOperation(context, user, {name, input = {}}) {
  if (!Object.hasOwn(OPERATIONS, name)) {
    throw new OperationError(
      'unknown-operation',
      `name must be a key of OPERATIONS, received ${name}`,
    );
  }
  const operation = OPERATIONS[name];
  const caller = await authorizeCaller(context, user, operation);
  return operation.handler(
    {...context, ...caller},
    parseInput(operation.schema, input),
  );
}
