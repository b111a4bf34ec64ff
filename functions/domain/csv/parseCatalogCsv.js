import {getDescriptionKey} from '../catalog/search.js';
import {CURRENCIES, getDecimalCount} from '../money/currencies.js';
import {parseAmount} from '../money/parse.js';
import {catalogItemSchema} from '../schemas/catalogItem.js';
import {parseBoolean} from './booleans.js';
import {parseCsv, validateContent} from './parseCsv.js';

// Cost is not a synonym of price: it is what the business pays.
const HEADERS_BY_FIELD = {
  name: [
    'Product/Service name',
    'Product/Service full name',
    'Product/Service',
    'Item name',
    'Product name',
    'Service name',
    'Part name',
    'Task name',
    'Name',
    'Item',
    'Line item',
    'Product',
    'Service',
    'Part',
    'Title',
  ],
  description: [
    'Description',
    'Sales description',
    'Item description',
    'Product description',
    'Service description',
    'Desc',
  ],
  unitPrice: [
    'Unit price',
    'Sales price / Rate',
    'Sales unit price',
    'Sales price',
    'Sale price',
    'Selling price',
    'Sell price',
    'Price',
    'Price each',
    'Price per unit',
    'Retail price',
    'List price',
    'Rate',
    'Hourly rate',
    'Flat rate',
  ],
  amount: ['Amount'],
  taxable: ['Taxable', 'Is taxable', 'Taxed', 'Tax'],
};

const LABELS_BY_FIELD = {description: 'Description', unitPrice: 'Price'};

function buildDescription({name = '', description = ''}) {
  return description.toLowerCase().startsWith(name.toLowerCase())
    ? description
    : `${name}\n${description}`;
}

/** Also reads `(10.00)` as negative, and Xero's four decimals. */
function parsePrice(text, business) {
  const amountText = text
    .replace(/^\((.+)\)$/, '-$1')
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

/** An empty cell has the default of a new line. Returns null if unreadable. */
function parseTaxable(text) {
  if (!text || /^tax(?:able|ed)?$/i.test(text)) {
    return true;
  }
  if (/^[\d.,]+\s*%$/.test(text)) {
    return /[1-9]/.test(text);
  }
  return /^(?:non|none|no tax|no[nt][- ]?taxable|(?:tax )?exempt)$/i.test(text)
    ? false
    : parseBoolean(text);
}

function parseValues(values, business) {
  const description = buildDescription(values);
  // Beside a price column, Amount is a line total.
  const priceText = values.unitPrice ?? values.amount;
  const unitPrice = parsePrice(priceText, business);
  const taxable = parseTaxable(values.taxable);

  if (description === '') {
    return {reason: 'Has no description'};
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
  headersByField: HEADERS_BY_FIELD,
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
