import {useMemo} from 'react';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  Notice,
  Row,
  Text,
} from '~components/common';
import {useFormSheet} from '~components/form';
import {formatMoney} from '~domain/money/format';
import {listYearTotals, summarizeYear} from '~domain/reports/yearSummary';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

const CloseYearSheet = ({year, onConfirm, onClosed}) => {
  const business = useBusiness();
  const invoices = useRecords('invoices');
  const payments = useRecords('payments');
  const offlineReason = useOfflineReason();
  const {sheetProps, closeSheet} = useFormSheet(false);
  const {timeZone} = business;
  const totals = useMemo(
    () => listYearTotals(summarizeYear({year, invoices, payments, timeZone})),
    [year, invoices, payments, timeZone],
  );
  const {run, isPending, error} = useAsyncAction(
    async () => {
      await onConfirm();
      closeSheet();
    },
    {onError: null},
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={`Close ${year}?`}
      subtitle="Your accountant gets one ZIP with a summary, the payments and every paid invoice."
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Close the year"
            isPending={isPending}
            disabledReason={offlineReason}
            onPress={run}
          />
        </>
      }

      onClosed={onClosed}>
      {totals.map(({label, amount}) => (
        <Row
          key={label}
          accessible
          aria-label={`${label}, ${formatMoney(amount, business)}`}
          justify="space-between">
          <Text color="textSecondary">{label}</Text>
          <Text variant="largeStrong">{formatMoney(amount, business)}</Text>
        </Row>
      ))}
      <Notice
        title="A year closes only once"
        message={`The pack can’t be changed, so record any missing ${year} payments first.`}
      />
    </BottomSheet>
  );
};

export default CloseYearSheet;
