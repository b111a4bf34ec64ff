import {formatQuantity} from '~domain/money/format';
import {formatCount, joinDetails} from '~domain/text';

/** Returns a summary such as `USD · 8.25% tax · Due in 14 days`. */
export function describeBilling({currency, locale, taxRatePct, termsDays}) {
  return joinDetails(
    currency,
    taxRatePct > 0 ? `${formatQuantity(taxRatePct, {locale})}% tax` : 'No tax',
    termsDays > 0
      ? `Due in ${formatCount(termsDays, 'day')}`
      : 'Due on receipt',
  );
}
