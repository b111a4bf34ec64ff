/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchWords(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
