import {StyleSheet} from 'react-native';
import {Divider, ProgressBar, Row, Stack, Text} from '~components/common';
import {describeDeadline} from '~components/documents/describeDocument';
import DocumentSummary from '~components/documents/DocumentSummary';
import {formatLocalDate} from '~domain/documents/formatting';
import {getBalanceDue, getInvoiceStatus} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {SPACING} from '~theme';

function getHeadline(invoice, {status, business, today}) {
  const {total, amountPaid} = invoice;
  if (status === 'void') {
    return {
      label: 'Invoice total',
      amount: total,
      caption: 'Nothing is owed on a void invoice',
    };
  }
  if (status === 'paid') {
    return {
      label: 'Paid in full',
      amount: amountPaid,
      caption: joinDetails(
        formatLocalDate(invoice.paidAt, business),
        amountPaid > total &&
          `Overpaid by ${formatMoney(amountPaid - total, business)}`,
      ),
    };
  }
  return {
    label: 'Balance due',
    amount: getBalanceDue(invoice),
    caption: `Due ${describeDeadline(invoice.dueDate, {business, today})}`,
  };
}

const InvoiceSummary = ({invoice}) => {
  const business = useBusiness();
  const today = useToday();
  const status = getInvoiceStatus(invoice, today);

  const renderAmount = (label, amount) => (
    <Text variant="caption" color="textSecondary">
      {label}{' '}
      <Text variant="captionStrong">{formatMoney(amount, business)}</Text>
    </Text>
  );

  return (
    <DocumentSummary
      kind="invoice"
      document={invoice}
      status={status}
      {...getHeadline(invoice, {status, business, today})}>
      {invoice.amountPaid > 0 && (
        <>
          <Stack gap="sm" style={styles.progress}>
            <ProgressBar
              label="Share of the total paid"
              color="success"
              progress={invoice.amountPaid / invoice.total}
            />
            <Row justify="space-between">
              {renderAmount('Paid', invoice.amountPaid)}
              {renderAmount('Total', invoice.total)}
            </Row>
          </Stack>
          <Divider />
        </>
      )}
    </DocumentSummary>
  );
};

const styles = StyleSheet.create({
  progress: {paddingVertical: SPACING.md},
});

export default InvoiceSummary;
