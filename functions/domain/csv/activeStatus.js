import {parseBoolean} from './booleans.js';

export const ACTIVE_STATUS_HEADERS = ['Active', 'Active status', 'Status'];

/** Whether `text`, from one of those columns, marks a record as no longer in use. */
export function isInactive(text = '') {
  return (
    parseBoolean(text) === false ||
    /^(?:(?:in|not[- ])active|archived)$/i.test(text)
  );
}
