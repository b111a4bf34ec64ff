import {groupBy} from '../collections.js';
import {filterByQuery} from '../search.js';
import {findPack} from './yearClose.js';

function compareNewestFirst(first, second) {
  if (first.paidDate === second.paidDate) {
    return second.createdAt - first.createdAt;
  }
  return first.paidDate < second.paidDate ? 1 : -1;
}

/** Returns the `invoice_pdf` items, newest first. */
function listPdfItems(archiveItems) {
  return archiveItems
    .filter(item => item.kind === 'invoice_pdf')
    .sort(compareNewestFirst);
}

/**
 * Returns `{year, pack, pdfCount, months}` for each year that has an item or is
 * one of `endedYears`, newest first. A month is `{month, items}`.
 */
export function groupArchiveItems(archiveItems, endedYears) {
  const pdfsByYear = groupBy(listPdfItems(archiveItems), item => item.year);
  const years = new Set([
    ...archiveItems.map(item => item.year),
    ...endedYears,
  ]);
  return [...years]
    .sort((first, second) => second - first)
    .map(year => {
      const pdfItems = pdfsByYear.get(year) ?? [];
      return {
        year,
        pack: findPack(archiveItems, year),
        pdfCount: pdfItems.length,
        months: [...groupBy(pdfItems, item => item.month)].map(
          ([month, items]) => ({month, items}),
        ),
      };
    });
}

/** Returns the PDF items whose number and client name contain every word of `query`. */
export function searchArchiveItems(archiveItems, query) {
  return listPdfItems(
    filterByQuery(
      archiveItems,
      query,
      ({number, clientName}) => `${number} ${clientName}`,
    ),
  );
}
