import {StyleSheet, View} from 'react-native';
import {Text} from '~components/common';
import {useWorkOrderLabels} from '~components/workOrders/useWorkOrderLabels';
import WorkOrderRow from '~components/workOrders/WorkOrderRow';
import {formatBlockTime} from '~domain/schedule/format';
import {getDayRange} from '~domain/schedule/ranges';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';

const TIME_COLUMN_WIDTH = 38;

const TodaysJobRow = ({workOrder}) => {
  const business = useBusiness();
  const dayRange = getDayRange(useToday(), business.timeZone);
  const {crew} = useWorkOrderLabels(workOrder);
  // `8:00 AM`, or `Until 2:00 AM` for a work order that started before today.
  const time = formatBlockTime(workOrder, {dayRange, view: 'week'}, business);
  const [firstWord, ...otherWords] = time.split(/\s/);

  return (
    <WorkOrderRow
      workOrder={workOrder}
      leading={
        <View style={styles.time}>
          <Text variant="bodyStrong">{firstWord}</Text>
          {otherWords.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {otherWords.join(' ')}
            </Text>
          )}
        </View>
      }
      subtitle={joinDetails(workOrder.clientName, crew)}
    />
  );
};

const styles = StyleSheet.create({
  time: {minWidth: TIME_COLUMN_WIDTH},
});

export default TodaysJobRow;
