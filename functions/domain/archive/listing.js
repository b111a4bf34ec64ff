import {groupBy} from '../collections.js';
import {normalizeSearchText, splitSearchWords} from '../search.js';

function compareNewestFirst(first, second) {
  if (first.paidDate === second.paidDate) {
    return second.createdAt - first.createdAt;
  }
  return first.paidDate < second.paidDate ? 1 : -1;
}

/** Returns the `invoice_pdf` items, newest first. */
export function listPdfItems(archiveItems) {
  return archiveItems
    .filter(item => item.kind === 'invoice_pdf')
    .sort(compareNewestFirst);
}

/** Returns `{year, pdfCount, months}` groups, where a month is `{month, items}`. */
export function groupArchiveItems(archiveItems) {
  const itemsByYear = groupBy(listPdfItems(archiveItems), item => item.year);
  return [...itemsByYear].map(([year, yearItems]) => ({
    year,
    pdfCount: yearItems.length,
    months: [...groupBy(yearItems, item => item.month)].map(
      ([month, items]) => ({month, items}),
    ),
  }));
}

/** Returns the PDF items whose number and client name contain every word of `query`. */
export function searchArchiveItems(archiveItems, query) {
  const words = splitSearchWords(query);
  return listPdfItems(
    archiveItems.filter(({number, clientName}) => {
      const text = normalizeSearchText(`${number} ${clientName}`);
      return words.every(word => text.includes(word));
    }),
  );
}
