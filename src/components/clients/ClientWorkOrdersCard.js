import {useState} from 'react';
import {Button, ListRow, SectionCard} from '~components/common';
import WorkOrderRow from '~components/workOrders/WorkOrderRow';
import {useOpenWorkOrderForm} from '~hooks/workOrders/useOpenWorkOrder';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

const ClientWorkOrdersCard = ({clientId, workOrders}) => {
  const openForm = useOpenWorkOrderForm();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <SectionCard
      title="Jobs"
      action={{label: 'New work order', onPress: () => openForm({clientId})}}>
      {workOrders.length === 0 && (
        <ListRow title="No jobs yet" titleColor="textSecondary" />
      )}
      {workOrders.slice(0, rowCount).map(workOrder => (
        <WorkOrderRow key={workOrder.id} workOrder={workOrder} />
      ))}
      {workOrders.length > rowCount && (
        <Button
          variant="link"
          label="Show more jobs"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
};

export default ClientWorkOrdersCard;
