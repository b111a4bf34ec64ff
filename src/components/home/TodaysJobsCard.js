import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {EmptyListPrompt, SectionCard} from '~components/common';
import {useOpenWorkOrderForm} from '~hooks/workOrders/useOpenWorkOrder';
import {useTodaysWorkOrders} from '~hooks/workOrders/useWorkOrders';
import TodaysJobRow from './TodaysJobRow';

const MAX_ROW_COUNT = 4;

const TodaysJobsCard = () => {
  const navigation = useNavigation();
  const openForm = useOpenWorkOrderForm();
  const workOrders = useTodaysWorkOrders();

  return (
    <SectionCard
      title="Today’s jobs"
      action={
        workOrders.length > 0 && {
          label: 'See all',
          'aria-label': 'See all of today’s jobs',
          onPress: () => navigation.navigate('WorkOrders', {filter: 'today'}),
        }
      }>
      {workOrders.slice(0, MAX_ROW_COUNT).map(workOrder => (
        <TodaysJobRow key={workOrder.id} workOrder={workOrder} />
      ))}
      {workOrders.length === 0 && (
        <EmptyListPrompt
          isCompact
          icon={CalendarDays}
          title="No jobs booked yet"
          message="Book one for you or your crew."
          action={{label: 'Create a work order', onPress: openForm}}
        />
      )}
    </SectionCard>
  );
};

export default TodaysJobsCard;
