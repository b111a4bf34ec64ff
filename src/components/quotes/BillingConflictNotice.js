import {Notice} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatMoney} from '~domain/money/format';
import {calculateTotals} from '~domain/money/totals';
import {listProgressInvoices, summarizeBilling} from '~domain/quotes/billing';
import {findBillingConflict} from '~domain/quotes/billingConflicts';
import {applyDeductions} from '~domain/quotes/deductions';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useQuoteInvoices} from '~hooks/documents/useQuoteInvoices';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';

/** A quote's only invoice may exceed it, so this warns and does not prevent a send. */
const ExcessNotice = ({invoice, quote}) => {
  const business = useBusiness();
  const {excessAmount} = summarizeBilling(quote, [
    {...invoice, ...calculateTotals(invoice)},
  ]);

  return (
    excessAmount > 0 && (
      <Notice
        title={`${formatMoney(excessAmount, business)} more than quote ${quote.number}`}
        message="Check that the client agrees before you send."
      />
    )
  );
};

/** Shows why the server would refuse to send `invoice`, a draft made from a quote. */
const BillingConflictNotice = ({invoice, onChange}) => {
  const business = useBusiness();
  const requireSubscription = useSubscriptionGuard();
  const quote = useRecord('quotes', invoice.quoteId);
  const invoices = useQuoteInvoices(invoice.quoteId);
  if (!quote) {
    return null;
  }
  const conflict = findBillingConflict({invoice, quote, invoices, business});
  if (!conflict) {
    return <ExcessNotice invoice={invoice} quote={quote} />;
  }

  const updateDeductions = () =>
    onChange({
      lineItems: applyDeductions(
        invoice.lineItems,
        listProgressInvoices(quote, invoices),
      ),
    });

  return (
    <Notice
      tone="orange"
      message={getErrorMessage(conflict)}
      action={
        conflict.code === 'deductions-outdated' && {
          label: 'Update',
          onPress: () => requireSubscription(updateDeductions),
        }
      }
    />
  );
};

export default BillingConflictNotice;
