import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useDeferredValue, useState} from 'react';
import {EmptyListPrompt, FilteredList, Screen} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import WorkOrderCard from '~components/workOrders/WorkOrderCard';
import {formatCount} from '~domain/text';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {useIsOwner} from '~hooks/members/useMember';
import {useRecords} from '~hooks/store/useRecords';
import {useOpenWorkOrderForm} from '~hooks/workOrders/useOpenWorkOrder';
import {useWorkOrderFilters} from '~hooks/workOrders/useWorkOrders';

const WorkOrdersScreen = () => {
  const isOwner = useIsOwner();
  const openForm = useOpenWorkOrderForm();
  const workOrders = useRecords('workOrders');
  const [query, setQuery] = useState('');
  const filters = useWorkOrderFilters(useDeferredValue(query));
  const openCount = workOrders.filter(isWorkOrderOpen).length;

  const header = (
    <TabScreenHeader
      title={isOwner ? 'Work orders' : 'Jobs'}
      subtitle={
        openCount > 0
          ? `${formatCount(openCount, 'job')} to do`
          : 'Nothing to do'
      }
      createAction={isOwner && {label: 'New work order', onPress: openForm}}
    />
  );

  if (workOrders.length === 0) {
    return (
      <Screen header={header}>
        <EmptyListPrompt
          icon={ClipboardList}
          title="No jobs yet"
          message={
            isOwner
              ? 'Book a job, then collect photos and the client’s signature on site.'
              : 'Jobs show up here when they’re assigned to you.'
          }
          action={
            isOwner && {
              label: 'Book your first job',
              onPress: openForm,
            }
          }
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FilteredList
        filters={filters}
        query={query}
        searchPlaceholder="Search job, client or address"
        noMatchPrompt={{
          title: 'No jobs match',
          message: 'Try another status, name or address.',
        }}
        renderItem={({item}) => <WorkOrderCard workOrder={item} />}
        onChangeQuery={setQuery}
      />
    </Screen>
  );
};

export default WorkOrdersScreen;
