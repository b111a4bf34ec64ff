/** Returns null unless `text` is a spelling of yes or no. */
export function parseBoolean(text) {
  if (/^(?:yes|y|true|t|1)$/i.test(text)) {
    return true;
  }
  return /^(?:no|n|false|f|0)$/i.test(text) ? false : null;
}

export function formatBoolean(value) {
  return value ? 'Yes' : 'No';
}
