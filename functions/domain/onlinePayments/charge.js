import {getBalanceDue} from '../invoices/status.js';
import {calculateClientFee, CLIENT_FEE_PCT} from '../money/totals.js';

export const CLIENT_FEE_LABEL = `Online payment fee (${CLIENT_FEE_PCT}%)`;

const MAX_CHARGE_AMOUNT = 99999999;
const DEFAULT_MIN_CHARGE_AMOUNT = 50;

/**
 * From https://docs.stripe.com/currencies. Stripe also applies the minimum of
 * the account's settlement currency.
 */
const MIN_CHARGE_AMOUNTS = {
  AED: 200,
  CZK: 1500,
  DKK: 250,
  GBP: 30,
  HKD: 400,
  MXN: 1000,
  MYR: 200,
  NOK: 300,
  PLN: 200,
  RON: 200,
  SEK: 300,
  THB: 1000,
};

/**
 * Returns the `{amount, feeAmount, total}` of a card payment of the balance, or
 * null if `invoice` cannot be paid online.
 */
export function calculateOnlineCharge(invoice, business) {
  if (business.processorStatus !== 'active' || invoice.status === 'void') {
    return null;
  }
  const amount = getBalanceDue(invoice);
  const feeAmount = business.clientFeeEnabled ? calculateClientFee(amount) : 0;
  const total = amount + feeAmount;
  const minAmount =
    MIN_CHARGE_AMOUNTS[business.currency] ?? DEFAULT_MIN_CHARGE_AMOUNT;
  return total >= minAmount && total <= MAX_CHARGE_AMOUNT
    ? {amount, feeAmount, total}
    : null;
}
