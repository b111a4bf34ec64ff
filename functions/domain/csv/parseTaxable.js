import {parseBoolean} from './booleans.js';

const EXEMPTION_NAME =
  /^none?$|\b(?:exempt|zero.rated|out of scope|bas excluded|no[nt].?taxable|no (?:tax|vat|gst)|(?:tax|vat|gst).free)\b/i;

function parseTaxStatus(text) {
  if (/^tax(?:able|ed)?$/i.test(text)) {
    return true;
  }
  if (/^[\d.,]+\s*%?$/.test(text)) {
    return /[1-9]/.test(text);
  }
  return EXEMPTION_NAME.test(text) ? false : parseBoolean(text);
}

/**
 * Returns null if `taxable` is unreadable. A business names its own tax codes,
 * so an unknown or empty `taxCode` has the default of a new line.
 */
export function parseTaxable({taxable, taxCode = ''}) {
  return taxable ? parseTaxStatus(taxable) : (parseTaxStatus(taxCode) ?? true);
}
