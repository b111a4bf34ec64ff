import {ListRow, SectionCard} from '~components/common';
import {formatLocalDate} from '~domain/documents/formatting';
import {formatMoney} from '~domain/money/format';
import {PAYMENT_METHOD_LABELS} from '~domain/schemas/payment';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/useBusiness';
import {useOpenDocument} from '~hooks/useOpenDocument';
import {useRecord} from '~hooks/useRecords';

/** A payment or a refund. Pressing it opens its invoice. */
const RevenueEntryCard = ({entry: {kind, payment, amount, occurredAt}}) => {
  const business = useBusiness();
  const invoice = useRecord('invoices', payment.invoiceId);
  const client = useRecord('clients', invoice?.clientId);
  const openDocument = useOpenDocument();

  return (
    <SectionCard>
      <ListRow
        title={client?.name ?? 'No client yet'}
        subtitle={joinDetails(
          formatLocalDate(occurredAt, business),
          invoice?.number ?? 'Deposit',
          kind === 'refund' ? 'Refund' : PAYMENT_METHOD_LABELS[payment.method],
        )}
        value={formatMoney(amount, business)}
        hasChevron={false}
        onPress={() => openDocument('invoice', payment.invoiceId)}
      />
    </SectionCard>
  );
};

export default RevenueEntryCard;
