/** Formats a count with its noun: `1 item`, `1,200 items`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
