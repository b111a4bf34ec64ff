import {useNavigation} from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import {MetricCard} from '~components/common';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {useTodaysWorkOrders} from '~hooks/workOrders/useWorkOrders';

function describeProgress(workOrders) {
  if (workOrders.length === 0) {
    return 'Nothing booked';
  }
  const openCount = workOrders.filter(isWorkOrderOpen).length;
  return openCount === 0 ? 'All done' : `${openCount} to go`;
}

const TodaysJobsMetric = () => {
  const navigation = useNavigation();
  const workOrders = useTodaysWorkOrders();

  return (
    <MetricCard
      label="Today’s jobs"
      icon={Wrench}
      value={workOrders.length}
      caption={describeProgress(workOrders)}
      onPress={() => navigation.navigate('WorkOrders', {filter: 'today'})}
    />
  );
};

export default TodaysJobsMetric;
