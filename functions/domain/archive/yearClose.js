import {getLocalDate, splitDate} from '../dates/calendar.js';
import {isPaymentActive} from '../invoices/payments.js';

/**
 * Every other archive item has the id of its invoice, which a phone chooses.
 * `idSchema` rejects a leading underscore, so no invoice can take this id.
 */
export function getPackId(businessId, year) {
  return `_${businessId}-${year}`;
}

/** A year is closed only once this returns its `year_close` item. */
export function findPack(archiveItems, year) {
  return archiveItems.find(
    item => item.kind === 'year_close' && item.year === year,
  );
}

/** `today` is a date in the business's time zone. */
export function hasYearEnded(year, today) {
  return year < splitDate(today).year;
}

/**
 * Returns the years that have ended since the first issued invoice or payment.
 * Each can be closed, even if none of its invoices was paid in full.
 */
export function listEndedYears({invoices, payments, today, timeZone}) {
  const firstActivityAt = [
    ...invoices.map(invoice => invoice.sentAt ?? Infinity),
    ...payments.filter(isPaymentActive).map(payment => payment.paidAt),
  ].reduce((earliest, epochMs) => Math.min(earliest, epochMs), Infinity);
  if (firstActivityAt === Infinity) {
    return [];
  }
  const firstYear = splitDate(getLocalDate(firstActivityAt, timeZone)).year;
  const yearCount = splitDate(today).year - firstYear;
  return Array.from({length: yearCount}, (_, index) => firstYear + index);
}
