import {getLocalDate, splitDate} from '../dates/calendar.js';

/** Returns `{paidDate, year, month}` of a paid invoice's archive item. */
export function getArchivePeriod(invoice, timeZone) {
  const paidDate =
    invoice.amountPaid > 0
      ? getLocalDate(invoice.paidAt, timeZone)
      : invoice.issueDate;
  const {year, month} = splitDate(paidDate);
  return {paidDate, year, month};
}
