import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import {StyleSheet} from 'react-native';
import {
  Card,
  Icon,
  Row,
  StatusBadge,
  Text,
  UnsyncedMarker,
} from '~components/common';
import {joinDetails} from '~domain/text';
import {useIsUnsynced} from '~hooks/store/useRecords';
import {useOpenWorkOrder} from '~hooks/workOrders/useOpenWorkOrder';
import {ICON_SIZES, SPACING} from '~theme';
import {splitAddress} from './splitAddress';
import {useWorkOrderLabels} from './useWorkOrderLabels';

const Detail = ({icon, text}) => (
  <Row gap="xs" style={styles.detail}>
    <Icon icon={icon} size={ICON_SIZES.xs} color="textSecondary" />
    <Text variant="captionMedium" numberOfLines={1}>
      {text}
    </Text>
  </Row>
);

const WorkOrderCard = ({workOrder}) => {
  const {id, title, status, clientName, address} = workOrder;
  const {time, crew} = useWorkOrderLabels(workOrder);
  const isUnsynced = useIsUnsynced('workOrders', id);
  const openWorkOrder = useOpenWorkOrder();

  return (
    <Card style={styles.card} onPress={() => openWorkOrder(id)}>
      <Row justify="space-between">
        <Text variant="largeMedium" numberOfLines={2}>
          {title}
        </Text>
        <StatusBadge status={status} />
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {joinDetails(clientName, splitAddress(address).street)}
      </Text>
      <Row gap="xs" justify="space-between" style={styles.details}>
        <Detail icon={Clock} text={time} />
        <Detail icon={Users} text={crew} />
      </Row>
      {isUnsynced && <UnsyncedMarker />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  details: {flexWrap: 'wrap', marginTop: SPACING.xxs},
  detail: {flexShrink: 1},
});

export default WorkOrderCard;
