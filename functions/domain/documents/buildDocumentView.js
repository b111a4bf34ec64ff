import {formatDate} from '../dates/format.js';
import {formatMoney, formatQuantity} from '../money/format.js';
import {calculateLineTotal, calculateTaxableSubtotal} from '../money/totals.js';
import {BADGE_COLORS, TEMPLATE_STYLES} from '../templates/templateStyles.js';
import {joinDetails, splitLines} from '../text.js';
import {buildInvoiceFields} from './buildInvoiceFields.js';
import {buildQuoteFields} from './buildQuoteFields.js';
import {DOCUMENT_KINDS} from './kinds.js';
import {calculateDocumentTotals, getTaxRatePct} from './pricing.js';
import {getPrintedBusiness} from './snapshot.js';

const FIELD_BUILDERS = {quote: buildQuoteFields, invoice: buildInvoiceFields};

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'CL', 'CO', 'PH', 'PR'];

export function getPaperSize({country}) {
  return LETTER_COUNTRIES.includes(country) ? 'LETTER' : 'A4';
}

function createBadge(label, tone) {
  return {label, tone, colors: BADGE_COLORS[tone]};
}

// `sent`, `viewed` and `partial` tell the client nothing that the totals do not.
const STATUS_BADGES = {
  paid: createBadge('Paid in full', 'green'),
  overdue: createBadge('Overdue', 'red'),
  void: createBadge('Void', 'grey'),
  approved: createBadge('Approved', 'green'),
  converted: createBadge('Approved', 'green'),
  declined: createBadge('Declined', 'red'),
  expired: createBadge('Expired', 'grey'),
};

function buildParty({name, address, phone, email}) {
  return {
    name,
    addressLines: splitLines(address),
    phone: phone ?? '',
    email: email ?? '',
  };
}

function buildLineItem(lineItem, business, hasTax) {
  const quantity = formatQuantity(lineItem.qty, business);
  const unitPrice = formatMoney(lineItem.unitPrice, business);
  const isTaxExempt = hasTax && !lineItem.taxable;
  return {
    description: lineItem.description,
    quantity,
    unitPrice,
    taxable: lineItem.taxable ? 'Yes' : 'No',
    isTaxExempt,
    amount: formatMoney(calculateLineTotal(lineItem), business),
    summary: joinDetails(`${quantity} × ${unitPrice}`, isTaxExempt && 'No tax'),
  };
}

/** The label names the taxable amount when it differs from the subtotal. */
export function buildTaxRow(document, business) {
  const rate = formatQuantity(getTaxRatePct(document, business), business);
  const taxableSubtotal = calculateTaxableSubtotal(document.lineItems);
  const suffix =
    taxableSubtotal === document.subtotal
      ? ''
      : ` on ${formatMoney(taxableSubtotal, business)}`;
  return {
    label: `${business.taxLabel} ${rate}%${suffix}`,
    value: formatMoney(document.tax, business),
  };
}

/** Adds the derived status, and the values that a draft would get at send. */
function resolveDocument({kind, document, business, today}) {
  return {
    ...document,
    ...(document.status === 'draft' &&
      calculateDocumentTotals(document, business)),
    status: DOCUMENT_KINDS[kind].getStatus(document, today),
    issueDate: document.issueDate ?? today,
  };
}

/**
 * Returns every formatted string that the HTML, the PDF and the email print.
 * `logo` and `signature` pass through unchanged: a URL for the HTML, a Buffer
 * for the PDF. Absent text is `''`, and an absent block is null.
 */
export function buildDocumentView({
  kind,
  document: storedDocument,
  business: currentBusiness,
  client: currentClient,
  payments = [],
  today,
  publicUrl = null,
  logo = null,
  signature = null,
}) {
  const {label} = DOCUMENT_KINDS[kind];
  const business = getPrintedBusiness(storedDocument, currentBusiness);
  const client = storedDocument.snapshot?.client ?? currentClient;
  const document = resolveDocument({
    kind,
    document: storedDocument,
    business,
    today,
  });
  const number = document.number || 'Draft';
  const hasTax = document.tax !== 0 || getTaxRatePct(document, business) > 0;
  const {details, totalRows, ...kindFields} = FIELD_BUILDERS[kind]({
    document,
    business,
    payments,
    publicUrl,
    signature,
  });

  return {
    kind,
    label,
    number,
    title: document.number ? `${label} ${number}` : `Draft ${kind}`,
    status: document.status,
    badge: STATUS_BADGES[document.status] ?? null,
    template: TEMPLATE_STYLES[business.template],
    paperSize: getPaperSize(business),
    publicUrl,
    business: {
      ...buildParty(business),
      contact: joinDetails(business.phone, business.email),
      taxNumber: business.taxNumber
        ? `Tax / license no. ${business.taxNumber}`
        : '',
      logo,
    },
    client: client ? buildParty(client) : null,
    details: [
      {key: 'number', label: `${label} no.`, value: number},
      {
        key: 'issued',
        label: 'Issued',
        value: formatDate(document.issueDate, business),
      },
      ...details,
    ],
    hasTax,
    lineItems: document.lineItems.map(lineItem =>
      buildLineItem(lineItem, business, hasTax),
    ),
    totalRows: [
      {label: 'Subtotal', value: formatMoney(document.subtotal, business)},
      ...(hasTax ? [buildTaxRow(document, business)] : []),
      ...totalRows,
    ],
    notes: document.notes ?? '',
    terms: business.termsText ?? '',
    ...kindFields,
  };
}
