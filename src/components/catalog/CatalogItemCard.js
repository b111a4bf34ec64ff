import {StyleSheet} from 'react-native';
import {Card, ListRow} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced} from '~hooks/store/useRecords';
import {SPACING} from '~theme';
import {describeTaxStatus} from './describeTaxStatus';

const CatalogItemCard = ({catalogItem, onPress}) => {
  const business = useBusiness();
  const isUnsynced = useIsUnsynced('catalogItems', catalogItem.id);

  return (
    <Card style={styles.card} onPress={onPress}>
      <ListRow
        title={catalogItem.description}
        subtitle={joinDetails(
          isUnsynced && 'Not synced yet',
          describeTaxStatus(catalogItem, business),
        )}
        value={formatMoney(catalogItem.unitPrice, business)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xxs},
});

export default CatalogItemCard;
