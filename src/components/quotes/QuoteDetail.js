import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import {Button, Columns, Notice, Screen} from '~components/common';
import {describeDeadline} from '~components/documents/describeDocument';
import DetailHeader from '~components/documents/DetailHeader';
import DocumentSummary from '~components/documents/DocumentSummary';
import LineItemsCard from '~components/documents/LineItemsCard';
import MailFailureNotice from '~components/documents/MailFailureNotice';
import {useDiscardAction} from '~components/documents/useDiscardAction';
import {useSendFlow} from '~components/documents/useSendFlow';
import {useInvoiceAction} from '~components/invoices/useInvoiceAction';
import SignatureCard from '~components/signatures/SignatureCard';
import {useWorkOrderConversion} from '~components/workOrders/useWorkOrderConversion';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatLocalDate} from '~domain/documents/formatting';
import {listProgressInvoices} from '~domain/quotes/billing';
import {
  getQuoteStatus,
  isQuoteApproved,
  isQuoteAwaitingReply,
} from '~domain/quotes/status';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useQuoteInvoices} from '~hooks/documents/useQuoteInvoices';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import BillingCard from './BillingCard';
import QuoteActivity from './QuoteActivity';
import RevisionNotice from './RevisionNotice';
import {useInPersonAction} from './useInPersonAction';
import {useManualApproval} from './useManualApproval';

const UNCONVERTIBLE_REASONS = {
  declined: 'This quote was declined',
  expired: 'This quote has expired',
};

function describeStatusDate(quote, {business, today}) {
  if (isQuoteApproved(quote)) {
    return `Approved ${formatLocalDate(quote.approvedAt, business)}`;
  }
  return quote.status === 'declined'
    ? `Declined ${formatLocalDate(quote.declinedAt, business)}`
    : `Valid until ${describeDeadline(quote.validUntil, {business, today})}`;
}

const QuoteDetail = ({quote}) => {
  const business = useBusiness();
  const today = useToday();
  const status = getQuoteStatus(quote, today);
  const offlineReason = useOfflineReason();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();
  const approveQuote = useManualApproval();
  const inPersonAction = useInPersonAction(quote);
  const invoices = useQuoteInvoices(quote.id);
  const invoiceAction = useInvoiceAction({
    invoiceId: quote.invoiceId,
    operationName: 'convertQuoteToInvoice',
    input: {quoteId: quote.id},
    label:
      listProgressInvoices(quote, invoices).length > 0
        ? 'Create final invoice'
        : 'Convert to invoice',
    disabledReason: UNCONVERTIBLE_REASONS[status],
  });
  const workOrderAction = useWorkOrderConversion(quote);
  const sendFlow = useSendFlow({kind: 'quote', document: quote});
  const discardAction = useDiscardAction({kind: 'quote', document: quote});
  const isApproved = isQuoteApproved(quote);
  const isAwaitingReply = isQuoteAwaitingReply(quote, today);

  const openRevision = () =>
    requireSubscription(() =>
      openDocument('quote', quote.id, {isRevision: true}),
    );
  // A send publishes the pending revision, so the owner reviews it first.
  const resendQuote = quote.pendingRevision
    ? openRevision
    : sendFlow.openSendSheet;

  const menuActions = [
    isAwaitingReply && {
      label: 'Resend email',
      icon: Send,
      disabledReason: offlineReason,
      onPress: resendQuote,
    },
    quote.publicToken && {
      label: 'Share link',
      icon: Share2,
      onPress: sendFlow.shareLink,
    },
    quote.pendingRevision && discardAction,
  ];

  return (
    <Screen
      header={
        <DetailHeader kind="quote" document={quote} menuActions={menuActions} />
      }
      footer={
        <>
          {!isApproved && (
            <Columns>
              <Button
                variant={isAwaitingReply ? 'outline' : 'primary'}
                icon={FilePen}
                label="Revise"
                onPress={openRevision}
              />
              {today <= quote.validUntil && (
                <Button
                  variant="outline"
                  label="Mark approved"
                  onPress={() => requireSubscription(() => approveQuote(quote))}
                />
              )}
            </Columns>
          )}
          {isApproved && <Button variant="outline" {...workOrderAction} />}
          <Button {...(isAwaitingReply ? inPersonAction : invoiceAction)} />
        </>
      }>
      {isAwaitingReply && (
        <MailFailureNotice document={quote} onResend={resendQuote} />
      )}
      {quote.pendingRevision && (
        <RevisionNotice quote={quote} onContinue={openRevision} />
      )}
      <DocumentSummary
        kind="quote"
        document={quote}
        status={status}
        label="Quote total"
        amount={quote.total}
        caption={describeStatusDate(quote, {business, today})}
      />
      {status === 'declined' && (
        <Notice
          tone="red"
          title="Why the client declined"
          message={quote.declineReason}
        />
      )}
      {status === 'expired' && !quote.pendingRevision && (
        <Notice
          tone="orange"
          title="This can no longer be approved"
          message="Revise it with a later date and send it again. The link stays the same."
        />
      )}
      {isApproved && <BillingCard quote={quote} invoices={invoices} />}
      {quote.approvalSignatureUrl || quote.signature ? (
        <SignatureCard
          signerName={quote.approvedName}
          signedAt={quote.approvedAt}
          url={quote.approvalSignatureUrl}
          dataUrl={quote.signature}
        />
      ) : null}
      <QuoteActivity quote={quote} />
      <LineItemsCard document={quote} />
      {sendFlow.sendSheet}
    </Screen>
  );
};

export default QuoteDetail;
