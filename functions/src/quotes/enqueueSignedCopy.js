import * as logger from 'firebase-functions/logger';
import {renderSignedCopyEmail} from '../emails/renderSignedCopyEmail.js';
import {enqueueMail} from '../mail/enqueueMail.js';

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
  const email = renderSignedCopyEmail({
    quote,
    business,
    senderName: context.member.name,
    serverUrl: context.config.serverUrl,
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
