import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ListRow,
  ProgressBar,
  Row,
  SectionCard,
  Stack,
  Text,
} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatMoney} from '~domain/money/format';
import {hasFinalDraft, summarizeBilling} from '~domain/quotes/billing';
import {isDepositNext} from '~domain/quotes/progressInvoices';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {SPACING} from '~theme';
import ProgressInvoiceSheet from './ProgressInvoiceSheet';
import QuoteInvoiceRow from './QuoteInvoiceRow';

const Figure = ({label, amount}) => {
  const business = useBusiness();
  const value = formatMoney(amount, business);
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="largeStrong">{value}</Text>
    </View>
  );
};

/** An approved quote's amounts and invoices, and the action that invoices a part. */
const BillingCard = ({quote, invoices}) => {
  const business = useBusiness();
  const offlineReason = useOfflineReason();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();
  const [sheetProps, setSheetProps] = useState(null);
  const {
    invoicedAmount,
    paidAmount,
    remainingAmount,
    roundingAmount,
    excessAmount,
  } = summarizeBilling(quote, invoices);
  const title = isDepositNext(invoices)
    ? 'Invoice a deposit'
    : 'New progress invoice';

  // The sheet keeps these props, so that its own invoice does not change it as it closes.
  const openSheet = () => setSheetProps({title, invoices});

  const handleSheetClosed = invoiceId => {
    setSheetProps(null);
    if (invoiceId) {
      openDocument('invoice', invoiceId);
    }
  };

  return (
    <>
      <SectionCard title="Billing">
        <Stack style={styles.summary}>
          <Row justify="space-between" style={styles.figures}>
            <Figure label="Invoiced" amount={invoicedAmount} />
            <Figure label="Paid" amount={paidAmount} />
            <Figure label="Remaining" amount={remainingAmount} />
          </Row>
          <ProgressBar
            label="Part of the quote invoiced"
            progress={invoicedAmount / quote.total}
          />
          {excessAmount > 0 && (
            <Text variant="caption" color="textSecondary">
              {`That’s ${formatMoney(excessAmount, business)} more than the client approved.`}
            </Text>
          )}
          {roundingAmount !== 0 && (
            <Text variant="caption" color="textSecondary">
              {`Rounding the tax on each invoice ${roundingAmount > 0 ? 'adds' : 'takes off'} ${formatMoney(Math.abs(roundingAmount), business)}.`}
            </Text>
          )}
        </Stack>
        {invoices.map(invoice => (
          <QuoteInvoiceRow
            key={invoice.id}
            invoice={invoice}
            isFinal={invoice.id === quote.invoiceId}
          />
        ))}
        {remainingAmount > 0 && !hasFinalDraft(quote, invoices) && (
          <ListRow
            icon={Plus}
            title={title}
            subtitle={offlineReason || 'A percentage or a fixed amount'}
            disabled={Boolean(offlineReason)}
            hasChevron={!offlineReason}
            onPress={() => requireSubscription(openSheet)}
          />
        )}
      </SectionCard>
      {sheetProps && (
        <ProgressInvoiceSheet
          {...sheetProps}
          quote={quote}
          onClosed={handleSheetClosed}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {paddingVertical: SPACING.md},
  figures: {flexWrap: 'wrap'},
});

export default BillingCard;
