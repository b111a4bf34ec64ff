import {formatDate} from '../../domain/dates/format.js';
import {DOCUMENT_KINDS, getPublicUrl} from '../../domain/documents/kinds.js';
import {getPrintedBusiness} from '../../domain/documents/snapshot.js';
import {getBalanceDue} from '../../domain/invoices/status.js';
import {formatMoney} from '../../domain/money/format.js';
import {calculateOnlineCharge} from '../../domain/onlinePayments/charge.js';
import {joinDetails} from '../../domain/text.js';
import {renderEmail} from './renderEmail.js';

function describeQuote(quote, business) {
  return {
    message:
      'Thanks for asking us to quote. You can read and approve it online.',
    amountLabel: 'Quote total',
    amount: quote.total,
    caption: `Valid until ${formatDate(quote.validUntil, business, 'long')}`,
    actionLabel: 'View and approve quote',
  };
}

export function describeInvoice(invoice, business) {
  const balanceDue = getBalanceDue(invoice);
  if (balanceDue === 0) {
    return {
      message:
        'Thanks for choosing us. Here is your invoice, for your records.',
      amountLabel: 'Paid in full',
      amount: invoice.total,
      caption: 'Nothing left to pay',
      actionLabel: 'View receipt',
    };
  }
  const canPayOnline = calculateOnlineCharge(invoice, business) !== null;
  return {
    message: `Thanks for choosing us. Your invoice is ready to ${canPayOnline ? 'view and pay' : 'view'} online.`,
    amountLabel: 'Amount due',
    amount: balanceDue,
    caption: `Due ${formatDate(invoice.dueDate, business, 'long')}`,
    actionLabel: canPayOnline ? 'View and pay invoice' : 'View invoice',
  };
}

const CONTENT_BUILDERS = {quote: describeQuote, invoice: describeInvoice};

/** A reply reaches the business only if it has an `email` for Reply-To. */
function describeContact({email, phone}) {
  if (email) {
    return `Questions? Reply here${phone ? ` or call ${phone}` : ''}.`;
  }
  return phone ? `Questions? Call ${phone}.` : '';
}

/**
 * Returns `{subject, html, text, fromName, replyTo}` for an issued `document`.
 * The contact details are the current ones, so that a reply to a resent email
 * arrives. `buildContent` replaces the wording of a first send.
 */
export function renderDocumentEmail({
  kind,
  document,
  business: currentBusiness,
  senderName,
  serverUrl,
  buildContent = CONTENT_BUILDERS[kind],
}) {
  const business = getPrintedBusiness(document, currentBusiness);
  const {number, publicToken, snapshot} = document;
  const publicUrl = getPublicUrl({serverUrl, kind, publicToken});
  const content = buildContent(document, business);

  return {
    ...renderEmail({
      subject:
        content.subject ??
        `${DOCUMENT_KINDS[kind].label} ${number} from ${business.name}`,
      sender: {
        name: business.name,
        address: business.address,
        logoUrl: business.logoUrl && `${publicUrl}/logo`,
      },
      // The full name, because a client may be a company.
      paragraphs: [`Hi ${snapshot.client.name},`, content.message],
      highlight: {
        label: joinDetails(content.amountLabel, number),
        value: formatMoney(content.amount, business),
        caption: content.caption,
      },
      action: {label: content.actionLabel, url: publicUrl},
      closingLines: [describeContact(currentBusiness), senderName].filter(
        Boolean,
      ),
    }),
    fromName: business.name,
    replyTo: currentBusiness.email || null,
  };
}
