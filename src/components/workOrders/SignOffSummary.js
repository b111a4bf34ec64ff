import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {Badge, Card, ListRow, Row} from '~components/common';
import {formatDate} from '~domain/dates/format';
import {formatCount, joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {useWorkOrderPhotos} from '~hooks/workOrders/useWorkOrderPhotos';
import {SPACING} from '~theme';
import {splitAddress} from './splitAddress';

/** What the client signs for. */
const SignOffSummary = ({workOrder: {id, title, address, checklist}}) => {
  const business = useBusiness();
  const today = useToday();
  const photoCount = useWorkOrderPhotos(id).length;
  const doneCount = checklist.filter(item => item.done).length;
  const isAllDone = doneCount === checklist.length;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={ClipboardCheck}
        title={title}
        subtitle={joinDetails(
          splitAddress(address).street,
          formatDate(today, business),
        )}
        style={styles.heading}
      />
      {checklist.length + photoCount > 0 && (
        <Row style={styles.badges}>
          {checklist.length > 0 && (
            <Badge
              label={`${doneCount} of ${formatCount(checklist.length, 'task')} done`}
              tone={isAllDone ? 'green' : 'orange'}
              icon={isAllDone ? Check : TriangleAlert}
            />
          )}
          {photoCount > 0 && (
            <Badge label={formatCount(photoCount, 'photo')} icon={Camera} />
          )}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  heading: {minHeight: 0, paddingVertical: 0},
  badges: {flexWrap: 'wrap'},
});

export default SignOffSummary;
