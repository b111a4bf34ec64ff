import {sortByText} from '../search.js';
import {formatBoolean} from './booleans.js';
import {createCsv, formatCsvAmount} from './createCsv.js';

/** The inverse of `parseCatalogCsv`. */
export function createCatalogCsv(catalogItems, business) {
  return createCsv(
    {
      Description: item => item.description,
      'Unit price': item => formatCsvAmount(item.unitPrice, business),
      Taxable: item => formatBoolean(item.taxable),
    },
    sortByText(catalogItems, item => item.description),
  );
}
