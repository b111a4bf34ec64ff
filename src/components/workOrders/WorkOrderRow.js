import {ListRow, StatusBadge} from '~components/common';
import {joinDetails} from '~domain/text';
import {useOpenWorkOrder} from '~hooks/workOrders/useOpenWorkOrder';
import {useWorkOrderLabels} from './useWorkOrderLabels';

/** A work order in a SectionCard. */
const WorkOrderRow = ({workOrder, ...rowProps}) => {
  const {time, crew} = useWorkOrderLabels(workOrder);
  const openWorkOrder = useOpenWorkOrder();

  return (
    <ListRow
      title={workOrder.title}
      subtitle={joinDetails(time, crew)}
      trailing={<StatusBadge status={workOrder.status} />}
      onPress={() => openWorkOrder(workOrder.id)}
      {...rowProps}
    />
  );
};

export default WorkOrderRow;
