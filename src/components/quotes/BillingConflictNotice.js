import {Notice} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {listProgressInvoices} from '~domain/quotes/billing';
import {findBillingConflict} from '~domain/quotes/billingConflicts';
import {applyDeductions} from '~domain/quotes/deductions';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useBusiness} from '~hooks/useBusiness';
import {useQuoteInvoices} from '~hooks/useQuoteInvoices';
import {useRecord} from '~hooks/useRecords';

/** Shows why the server would refuse to send `invoice`, a draft made from a quote. */
const BillingConflictNotice = ({invoice, onChange}) => {
  const business = useBusiness();
  const requireSubscription = useSubscriptionGuard();
  const quote = useRecord('quotes', invoice.quoteId);
  const invoices = useQuoteInvoices(invoice.quoteId);
  const conflict =
    quote && findBillingConflict({invoice, quote, invoices, business});
  if (!conflict) {
    return null;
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
