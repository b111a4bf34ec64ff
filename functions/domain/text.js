/** Formats a count with its noun: `1 item`, `1,200 items`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Returns the non-empty lines of `text`, which may be null. */
export function splitLines(text) {
  return (text ?? '')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function joinNonEmpty(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return joinNonEmpty(parts, ' · ');
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** Returns the UTF-8 size of `value` as JSON. */
export function getJsonByteLength(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
