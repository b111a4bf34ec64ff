import Wallet from 'lucide-react-native/icons/wallet';
import {useMemo} from 'react';
import {
  EmptyListPrompt,
  List,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '~components/common';
import RevenueEntryCard from '~components/reports/RevenueEntryCard';
import {formatMoney} from '~domain/money/format';
import {formatDateRange} from '~domain/reports/dateRanges';
import {sumRevenue} from '~domain/reports/revenue';
import {useInvoicesById, useRevenueEntries} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';

/** Lists the payments and refunds in `range`, of one client if `clientId` is set. */
const RevenueReportScreen = ({navigation, route}) => {
  const {range, clientId = null} = route.params;
  const business = useBusiness();
  const client = useRecord('clients', clientId);
  const invoicesById = useInvoicesById();
  const rangeEntries = useRevenueEntries(range);
  const entries = useMemo(
    () =>
      rangeEntries
        .filter(
          ({payment}) =>
            !clientId ||
            invoicesById.get(payment.invoiceId)?.clientId === clientId,
        )
        .reverse(),
    [rangeEntries, invoicesById, clientId],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={client?.name ?? 'Payments'}
          subtitle={formatDateRange(range, business)}
          onBack={navigation.goBack}
        />
      }
      footerBand={
        <Row accessible justify="space-between">
          <Text variant="largeStrong">Total received</Text>
          <Text variant="heading">
            {formatMoney(sumRevenue(entries), business)}
          </Text>
        </Row>
      }>
      <List
        data={entries}
        renderItem={({item}) => <RevenueEntryCard entry={item} />}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={Wallet}
            title="No payments"
            message="Go back and choose other dates."
          />
        }
      />
    </Screen>
  );
};

export default RevenueReportScreen;
