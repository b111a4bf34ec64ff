import {OperationError} from './OperationError.js';

/** `issue` is `{field, message}`, with `message` in the user's words. */
export function createInputError(issue) {
  return new OperationError(
    'invalid-input',
    `field "${issue.field}" is invalid: ${issue.message}`,
    issue,
  );
}

/** `issue` is the result of a domain check such as `findSendIssue`. */
export function assertNoIssue(issue) {
  if (issue) {
    throw createInputError(issue);
  }
}

export function parseInput(schema, input) {
  const {success, data, error} = schema.safeParse(input);
  if (!success) {
    const [{path, message}] = error.issues;
    throw createInputError({field: path.join('.'), message});
  }
  return data;
}
