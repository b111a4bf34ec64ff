import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import WorkOrderDetail from '~components/workOrders/detail/WorkOrderDetail';
import {useRecord} from '~hooks/store/useRecords';

const WorkOrderScreen = ({route}) => {
  const workOrder = useRecord('workOrders', route.params.workOrderId);

  return workOrder ? (
    <WorkOrderDetail workOrder={workOrder} />
  ) : (
    <MissingRecordScreen title="Work order" />
  );
};

export default WorkOrderScreen;
