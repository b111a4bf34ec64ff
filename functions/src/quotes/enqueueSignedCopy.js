import * as logger from 'firebase-functions/logger';
import {formatLocalDate} from '../../domain/documents/formatting.js';
import {renderDocumentEmail} from '../emails/renderDocumentEmail.js';
import {enqueueMail} from '../mail/enqueueMail.js';

function describeSignedCopy(quote, business) {
  return {
    subject: `Your signed quote ${quote.number} from ${business.name}`,
    message:
      'Thanks for approving our quote. Here is your signed copy, for your records.',
    amountLabel: 'Quote total',
    amount: quote.total,
    caption: `Signed by ${quote.approvedName} on ${formatLocalDate(quote.approvedAt, business)}`,
    actionLabel: 'View signed quote',
  };
}

/**
 * Emails the link of the signed `quote`, unless the client has no address or the
 * daily limit is reached. Call it before the first write of `transaction`.
 */
export async function enqueueSignedCopy(
  context,
  transaction,
  {quote, business, client},
) {
  if (!client.email) {
    return;
  }
  const email = renderDocumentEmail({
    kind: 'quote',
    document: quote,
    business,
    senderName: context.member.name,
    serverUrl: context.config.serverUrl,
    buildContent: describeSignedCopy,
  });
  try {
    await enqueueMail(context, transaction, {
      id: `${quote.id}_signed_copy`,
      kind: 'signed_copy',
      business,
      table: 'quotes',
      record: quote,
      message: {...email, to: client.email},
    });
  } catch (error) {
    if (error.code !== 'email-limit') {
      throw error;
    }
    logger.warn(`signed copy of quoteId ${quote.id} skipped: ${error.message}`);
  }
}
