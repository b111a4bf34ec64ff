import {formatMoney} from '../../domain/money/format.js';
import {joinDetails} from '../../domain/text.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {saveNotification} from './saveNotification.js';

/** An owner records every approval method except `link`. */
function isClientAction({status, approvalMethod}) {
  return status === 'approved'
    ? approvalMethod === 'link'
    : ['viewed', 'declined'].includes(status);
}

export async function handleQuoteChange(
  context,
  {before, after: quote, changedAt},
) {
  const {id, status, snapshot} = quote;
  if (!before || before.status === status || !isClientAction(quote)) {
    return;
  }
  const {owners} = await loadBusinessWithMembers(context, quote.businessId);

  await saveNotification(context, {
    recipients: owners,
    key: `quotes/${id}`,
    changedAt,
    kind: `quote_${status}`,
    title: `Quote ${status}`,
    body: joinDetails(
      snapshot.client.name,
      quote.number,
      formatMoney(quote.total, snapshot.business),
      status === 'declined' && quote.declineReason,
    ),
    target: {table: 'quotes', id},
  });
}
