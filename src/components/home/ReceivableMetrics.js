import {useNavigation} from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import {Columns, MetricCard} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {formatCount} from '~domain/text';
import {useReceivables} from '~hooks/reports/useReceivables';
import {useBusiness} from '~hooks/store/useBusiness';

const ReceivableMetrics = () => {
  const navigation = useNavigation();
  const business = useBusiness();
  const {outstandingAmount, outstandingCount, overdueAmount, overdueCount} =
    useReceivables();

  return (
    <Columns gap="md">
      <MetricCard
        label="Outstanding"
        icon={Wallet}
        value={formatMoney(outstandingAmount, business)}
        caption={
          outstandingCount > 0
            ? formatCount(outstandingCount, 'unpaid invoice')
            : 'No unpaid invoices'
        }
        onPress={() => navigation.navigate('Invoices', {filter: 'unpaid'})}
      />
      <MetricCard
        label="Overdue"
        icon={ClockAlert}
        value={overdueCount}
        valueColor={overdueCount > 0 ? 'error' : 'text'}
        caption={
          overdueCount > 0
            ? `${formatMoney(overdueAmount, business)} past due`
            : 'Nothing late'
        }
        onPress={() => navigation.navigate('Invoices', {filter: 'overdue'})}
      />
    </Columns>
  );
};

export default ReceivableMetrics;
