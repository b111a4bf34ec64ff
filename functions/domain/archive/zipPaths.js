import {createSafeFileName} from './fileName.js';

function getDirectory({year, month}) {
  return month ? `${year}/${String(month).padStart(2, '0')}` : String(year);
}

/** Windows and macOS ignore case in a path, and macOS also its Unicode form. */
function getComparisonKey(path) {
  return path.normalize('NFC').toUpperCase();
}

function getItemPath(item, copyNumber) {
  const [, baseName, extension] = item.fileName.match(/^(.*)\.(\w+)$/s);
  const suffix = [item.label, copyNumber > 1 && copyNumber]
    .filter(Boolean)
    .map(part => ` (${part})`)
    .join('');
  return `${getDirectory(item)}/${createSafeFileName(baseName, extension, suffix)}`;
}

/** Adds a unique `path` to each archive item: `2026/03/INV-1001 Ada Bell.pdf`. */
export function assignZipPaths(archiveItems) {
  const usedKeys = new Set();
  return archiveItems
    .map(item => {
      let path = getItemPath(item, 1);
      for (let number = 2; usedKeys.has(getComparisonKey(path)); number += 1) {
        path = getItemPath(item, number);
      }
      usedKeys.add(getComparisonKey(path));
      return {...item, path};
    })
    .sort((first, second) => (first.path < second.path ? -1 : 1));
}
