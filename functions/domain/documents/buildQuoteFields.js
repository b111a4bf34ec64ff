import {formatDate, formatTime} from '../dates/format.js';
import {formatMoney} from '../money/format.js';
import {isQuoteApproved} from '../quotes/status.js';
import {formatLocalDate} from './formatting.js';

function buildApproval({approvedName, approvedAt}, business, signature) {
  return {
    label: approvedName ? 'Approved by' : 'Approved',
    name: approvedName ?? '',
    time: approvedAt
      ? `${formatLocalDate(approvedAt, business)}, ${formatTime(approvedAt, business)}`
      : '',
    signature,
  };
}

/** Returns the fields of a document view that are specific to a quote. */
export function buildQuoteFields({document: quote, business, signature}) {
  const total = formatMoney(quote.total, business);

  return {
    clientLabel: 'Prepared for',
    details: [
      {
        key: 'deadline',
        label: 'Valid until',
        value: formatDate(quote.validUntil, business),
      },
    ],
    headline: {
      label: 'Quote total',
      value: total,
      caption: `Valid until ${formatDate(quote.validUntil, business, 'long')}`,
    },
    totalRows: [],
    finalRow: {label: 'Total', value: total, caption: ''},
    feeRows: [],
    howToPay: null,
    approval: isQuoteApproved(quote)
      ? buildApproval(quote, business, signature)
      : null,
    closing: 'Thank you for considering us.',
  };
}
