import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {renderDocumentEmail} from '../emails/renderDocumentEmail.js';
import {enqueueMail} from '../mail/enqueueMail.js';
import {OperationError} from '../operations/OperationError.js';

/**
 * Emails the link of an issued `document` to the client's current address, once
 * per `requestId`. Call it before the first write of `transaction`.
 */
export async function enqueueDocumentEmail(
  context,
  transaction,
  {kind, document, business, client, requestId},
) {
  if (!client.email) {
    throw new OperationError(
      'client-has-no-email',
      `clientId ${client.id} has no email`,
    );
  }
  const email = renderDocumentEmail({
    kind,
    document,
    business,
    senderName: context.member.name,
    serverUrl: context.config.serverUrl,
  });
  await enqueueMail(context, transaction, {
    id: `${document.id}_${requestId}`,
    kind: 'document',
    business,
    table: DOCUMENT_KINDS[kind].table,
    record: document,
    message: {...email, to: client.email},
  });
}
