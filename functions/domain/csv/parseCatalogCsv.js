import {getDescriptionKey} from '../catalog/search.js';
import {CURRENCIES, getDecimalCount} from '../money/currencies.js';
import {parseAmount} from '../money/parse.js';
import {catalogItemSchema} from '../schemas/catalogItem.js';
import {isInactive} from './activeStatus.js';
import {CATALOG_HEADERS_BY_FIELD} from './catalogColumns.js';
import {parseCsv, TOTAL_LABEL, validateContent} from './parseCsv.js';
import {parseTaxable} from './parseTaxable.js';

const LABELS_BY_FIELD = {description: 'Description', unitPrice: 'Price'};

function buildDescription({name = '', description = ''}) {
  return description.toLowerCase().startsWith(name.toLowerCase())
    ? description
    : `${name}\n${description}`;
}

/** Also reads `$(10.00)` as negative, and Xero's four decimals. */
function parsePrice(text, business) {
  const amountText = text
    .replace(/^(\D*)\((.+)\)$/, '-$1$2')
    .replace(/([.,]\d\d)00$/, '$1');
  const hasMinorUnits = getDecimalCount(business.currency) > 0;
  return parseAmount(
    hasMinorUnits ? amountText : amountText.replace(/[.,]00$/, ''),
    business,
  );
}

/** `parseAmount` ignores the currency. A bare `$` does not identify one. */
function hasForeignCurrency(text, {currency}) {
  const code = /[A-Z]{3}/.exec(
    text.replace('€', 'EUR').replace('£', 'GBP'),
  )?.[0];
  return code in CURRENCIES && code !== currency;
}

function parseValues(values, business) {
  const description = buildDescription(values);
  // Beside a price column, Amount is a line total.
  const priceText = values.unitPrice ?? values.amount;
  const unitPrice = parsePrice(priceText, business);
  const taxable = parseTaxable(values);

  if (description === '') {
    return {reason: 'Has no description'};
  }
  // An item named Total has a tax status, which a sum does not.
  if (TOTAL_LABEL.test(description) && !values.taxable && !values.taxCode) {
    return {reason: 'Looks like a total row'};
  }
  if (isInactive(values.activeStatus)) {
    return {reason: 'Is marked as inactive'};
  }
  if (priceText === '') {
    return {reason: 'Has no price'};
  }
  if (unitPrice === null || hasForeignCurrency(priceText, business)) {
    return {reason: `“${priceText}” isn’t a price in ${business.currency}`};
  }
  if (taxable === null) {
    return {reason: `Taxable must be Yes or No, not “${values.taxable}”`};
  }
  return validateContent(
    catalogItemSchema,
    {description, unitPrice, taxable},
    LABELS_BY_FIELD,
  );
}

function getKeys({description, unitPrice, taxable}) {
  const descriptionKey = getDescriptionKey(description);
  return {
    key: [descriptionKey, unitPrice, taxable].join('\n'),
    similarityKeys: [descriptionKey],
  };
}

export const CATALOG_CSV_FORMAT = {
  headersByField: CATALOG_HEADERS_BY_FIELD,
  hasRequiredFields: fields =>
    ('name' in fields || 'description' in fields) &&
    ('unitPrice' in fields || 'amount' in fields),
  requiredColumns: ['Description', 'Unit price'],
  parseValues,
  getKeys,
};

/** `business` needs only `currency` and `locale`. Throws a CsvError. */
export function parseCatalogCsv(text, business) {
  const {contents, skippedRows} = parseCsv(text, {
    format: CATALOG_CSV_FORMAT,
    business,
  });
  return {catalogItems: contents, skippedRows};
}
