import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {StyleSheet} from 'react-native';
import {Badge, Icon, ListRow, Row} from '~components/common';
import {formatDate} from '~domain/dates/format';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import DownloadButton from './DownloadButton';
import {ITEM_LABELS} from './itemLabels';

const ArchiveItemRow = ({item, dateStyle}) => {
  const navigation = useNavigation();
  const business = useBusiness();

  return (
    <Row gap="xs">
      <ListRow
        leading={<Icon icon={FileText} color="textSecondary" />}
        title={joinDetails(item.number, item.clientName)}
        subtitle={joinDetails(
          `Paid ${formatDate(item.paidDate, business, dateStyle)}`,
          formatMoney(item.total, business),
        )}
        trailing={item.label && <Badge {...ITEM_LABELS[item.label]} />}
        hasChevron={false}
        style={styles.row}
        onPress={() => navigation.navigate('ArchiveItem', {itemId: item.id})}
      />
      <DownloadButton key={item.id} item={item} name={item.number} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {flex: 1},
});

export default ArchiveItemRow;
