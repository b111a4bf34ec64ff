import {useNavigation} from '@react-navigation/native';
import {ListRow, SectionCard} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {formatCount} from '~domain/text';
import {useAgingBuckets} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';

const AgingCard = () => {
  const navigation = useNavigation();
  const business = useBusiness();
  const [, ...overdueBuckets] = useAgingBuckets();

  return (
    <SectionCard title="Overdue by age" detail="As of today">
      {overdueBuckets.map(({value, label, documents, amount}) => (
        <ListRow
          key={value}
          aria-label={`${label} overdue, ${formatMoney(amount, business)}`}
          title={label}
          subtitle={amount > 0 && formatCount(documents.length, 'invoice')}
          value={formatMoney(amount, business)}
          onPress={() =>
            navigation.navigate('ReceivablesReport', {filter: value})
          }
        />
      ))}
    </SectionCard>
  );
};

export default AgingCard;
