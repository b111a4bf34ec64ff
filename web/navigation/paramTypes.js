// A route param is a string in the URL unless its route gives it one of these types.

export const JSON_PARAM = {
  parse: text => JSON.parse(text),
  stringify: value => (value ? JSON.stringify(value) : undefined),
};

/** Stays out of the URL, because it refers to state that a reload discards. */
export const TRANSIENT_PARAM = {
  parse: () => undefined,
  stringify: () => undefined,
};
