import {ListRow, SectionCard} from '~components/common';
import {formatLocalDate} from '~domain/documents/formatting';
import {formatMoney} from '~domain/money/format';
import {PAYMENT_METHOD_LABELS} from '~domain/schemas/payment';
import {joinDetails} from '~domain/text';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';

function getEntryLabel({kind, payment, amount}) {
  if (kind === 'payment') {
    return PAYMENT_METHOD_LABELS[payment.method];
  }
  return amount === 0 ? 'Client fee refund' : 'Refund';
}

/** A payment or a refund. Pressing it opens its invoice. */
const RevenueEntryCard = ({entry}) => {
  const {payment, amount, occurredAt} = entry;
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
          getEntryLabel(entry),
        )}
        value={formatMoney(amount, business)}
        hasChevron={false}
        onPress={() => openDocument('invoice', payment.invoiceId)}
      />
    </SectionCard>
  );
};

export default RevenueEntryCard;
