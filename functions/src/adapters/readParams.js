/**
 * Returns the values of `params`, a map of Cloud Functions parameters and
 * secrets, parsed by `schema`. The error names each invalid parameter and omits
 * its value, which can be a secret.
 */
export function readParams(params, schema) {
  const values = Object.entries(params).map(([key, param]) => [
    key,
    param.value(),
  ]);
  const {success, data, error} = schema.safeParse(Object.fromEntries(values));
  if (!success) {
    const messages = error.issues.map(
      ({path, message}) => `${params[path[0]].name}: ${message}`,
    );
    throw new Error(
      `invalid configuration (see functions/.env.example): ${messages.join('; ')}`,
    );
  }
  return data;
}
