import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {MetricCard} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {useAwaitingQuotes} from '~hooks/documents/useAwaitingQuotes';
import {useBusiness} from '~hooks/store/useBusiness';

const AwaitingReplyMetric = () => {
  const navigation = useNavigation();
  const business = useBusiness();
  const {quotes, totalAmount} = useAwaitingQuotes();

  return (
    <MetricCard
      label="Awaiting reply"
      icon={Hourglass}
      value={quotes.length}
      caption={
        quotes.length > 0
          ? `${formatMoney(totalAmount, business)} quoted`
          : 'No open quotes'
      }
      onPress={() => navigation.navigate('Quotes', {filter: 'awaiting'})}
    />
  );
};

export default AwaitingReplyMetric;
