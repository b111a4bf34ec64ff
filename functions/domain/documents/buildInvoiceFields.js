import {sumBy} from '../collections.js';
import {countDaysBetween} from '../dates/calendar.js';
import {formatDate} from '../dates/format.js';
import {isPaymentActive} from '../invoices/payments.js';
import {getBalanceDue} from '../invoices/status.js';
import {formatMoney} from '../money/format.js';
import {CLIENT_FEE_PCT} from '../money/totals.js';
import {
  calculateOnlineCharge,
  CLIENT_FEE_LABEL,
} from '../onlinePayments/charge.js';
import {formatCount, splitLines} from '../text.js';
import {
  describePaymentMethod,
  formatLocalDate,
  removeUrlScheme,
} from './formatting.js';

function formatTerms({issueDate, dueDate}) {
  const dayCount = countDaysBetween(issueDate, dueDate);
  return dayCount > 0 ? formatCount(dayCount, 'day') : 'On receipt';
}

function buildPaymentRows({total, amountPaid}, payments, business) {
  return [
    ...payments.map(payment => ({
      label: `${describePaymentMethod(payment)}, ${formatLocalDate(payment.paidAt, business, 'monthDay')}`,
      amount: -payment.amount,
    })),
    // The part of `amountPaid` that `payments` does not list.
    {
      label: 'Amount paid',
      amount: sumBy(payments, payment => payment.amount) - amountPaid,
    },
    {label: 'Overpaid', amount: Math.max(0, amountPaid - total)},
  ]
    .filter(row => row.amount !== 0)
    .map(({label, amount}) => ({label, value: formatMoney(amount, business)}));
}

function buildFeeRows(payments, business) {
  const paymentsWithFee = payments.filter(payment => payment.feeAmount > 0);
  if (paymentsWithFee.length === 0) {
    return [];
  }
  const amount = sumBy(paymentsWithFee, payment => payment.amount);
  const feeAmount = sumBy(paymentsWithFee, payment => payment.feeAmount);
  return [
    {label: 'Card payment', value: formatMoney(amount, business)},
    {label: CLIENT_FEE_LABEL, value: formatMoney(feeAmount, business)},
    {
      label: 'Charged to your card',
      value: formatMoney(amount + feeAmount, business),
    },
  ];
}

/** A refund does not reopen the invoice, so it is printed below the balance. */
function buildRefundRows(payments, business) {
  return payments
    .flatMap(payment => payment.refunds ?? [])
    .map(({amount, feeAmount, refundedAt}) => ({
      label: `Refunded to your card, ${formatLocalDate(refundedAt, business, 'monthDay')}`,
      value: formatMoney(amount + feeAmount, business),
    }));
}

function buildOnlineCharge(charge, business) {
  const totalText = formatMoney(charge.total, business);
  const rows = [
    {label: 'Balance due', value: formatMoney(charge.amount, business)},
    {label: CLIENT_FEE_LABEL, value: formatMoney(charge.feeAmount, business)},
    {label: 'Total to pay', value: totalText},
  ];
  return {
    total: charge.total,
    totalText,
    rows: charge.feeAmount > 0 ? rows : [],
  };
}

function buildHeadline(invoice, payments, business) {
  if (invoice.status === 'void') {
    return {
      label: 'Amount due',
      value: formatMoney(0, business),
      caption: 'This invoice was cancelled',
    };
  }
  if (invoice.status !== 'paid') {
    return {
      label: 'Amount due',
      value: formatMoney(getBalanceDue(invoice), business),
      caption: `Due ${formatDate(invoice.dueDate, business, 'long')}`,
    };
  }
  const lastPayment = payments[payments.length - 1];
  if (!lastPayment) {
    return {
      label: 'Receipt',
      value: formatMoney(invoice.amountPaid, business),
      caption: 'Nothing left to pay',
    };
  }
  const {amount, feeAmount, paidAt} = lastPayment;
  return {
    label: 'Receipt',
    value: formatMoney(amount + feeAmount, business),
    caption: `${describePaymentMethod(lastPayment)} on ${formatLocalDate(paidAt, business)}`,
  };
}

function buildHowToPay({balanceDue, charge, business, publicUrl}) {
  const feeLines = charge?.feeAmount
    ? [
        `Online payments add a ${CLIENT_FEE_PCT}% fee (${formatMoney(charge.feeAmount, business)}).`,
        'No fee on cash, check or transfer.',
      ]
    : [];
  const lines = [...feeLines, ...splitLines(business.paymentInstructions)];
  if (balanceDue === 0 || (!publicUrl && lines.length === 0)) {
    return null;
  }
  return {url: publicUrl, urlText: removeUrlScheme(publicUrl ?? ''), lines};
}

/** Returns the fields of a document view that are specific to an invoice. */
export function buildInvoiceFields({
  document: invoice,
  business,
  payments,
  publicUrl,
}) {
  const activePayments = payments
    .filter(isPaymentActive)
    .sort((first, second) => first.paidAt - second.paidAt);
  const balanceDue = invoice.status === 'void' ? 0 : getBalanceDue(invoice);
  const dueDate = formatDate(invoice.dueDate, business);
  const charge = calculateOnlineCharge(invoice, business);

  return {
    clientLabel: 'Bill to',
    details: [
      {key: 'terms', label: 'Terms', value: formatTerms(invoice)},
      {key: 'deadline', label: 'Due', value: dueDate},
    ],
    headline: buildHeadline(invoice, activePayments, business),
    totalRows: [
      {label: 'Total', value: formatMoney(invoice.total, business)},
      ...buildPaymentRows(invoice, activePayments, business),
    ],
    finalRow: {
      label: 'Balance due',
      value: formatMoney(balanceDue, business),
      caption: balanceDue > 0 ? `by ${dueDate}` : '',
    },
    feeRows: [
      ...buildFeeRows(activePayments, business),
      ...buildRefundRows(activePayments, business),
    ],
    onlineCharge: charge && buildOnlineCharge(charge, business),
    howToPay: buildHowToPay({balanceDue, charge, business, publicUrl}),
    approval: null,
    closing: 'Thank you for your business.',
  };
}
