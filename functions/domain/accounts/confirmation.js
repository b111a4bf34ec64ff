import {normalizeSearchText} from '../search.js';

// A phone keyboard replaces straight quotes with curly ones.
const IGNORED_CHARACTERS = /[\s'‘’"“”]/g;

function normalizeName(name) {
  return normalizeSearchText(name).replace(IGNORED_CHARACTERS, '');
}

/** Ignores case, accents, whitespace and quotes. */
export function matchesBusinessName(text, business) {
  return (
    text.trim() !== '' && normalizeName(text) === normalizeName(business.name)
  );
}
