import {Checkbox, SectionCard} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {useRecordWriter} from '~hooks/store/useRecordWriter';

const ChecklistCard = ({workOrder}) => {
  const {checklist} = workOrder;
  const {updateRecord} = useRecordWriter();
  const requireSubscription = useSubscriptionGuard();
  const doneCount = checklist.filter(item => item.done).length;

  const setItemDone = (id, done) =>
    requireSubscription(() =>
      updateRecord('workOrders', workOrder.id, {
        checklistChanges: [{id, done}],
      }),
    );

  return (
    <SectionCard
      title="Checklist"
      detail={`${doneCount} of ${checklist.length} done`}>
      {checklist.map(item => (
        <Checkbox
          key={item.id}
          label={item.text}
          value={item.done}
          isDisabled={!isWorkOrderOpen(workOrder)}
          onChange={done => setItemDone(item.id, done)}
        />
      ))}
    </SectionCard>
  );
};

export default ChecklistCard;
