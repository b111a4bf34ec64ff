import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {
  useOpenWorkOrder,
  useOpenWorkOrderForm,
} from '~hooks/workOrders/useOpenWorkOrder';

/** Returns the props of the button that books an approved quote, or opens its work order. */
export function useWorkOrderConversion({id, workOrderId}) {
  const offlineReason = useOfflineReason();
  const openForm = useOpenWorkOrderForm();
  const openWorkOrder = useOpenWorkOrder();

  if (workOrderId) {
    return {
      icon: ClipboardList,
      label: 'Open work order',
      onPress: () => openWorkOrder(workOrderId),
    };
  }
  return {
    icon: ClipboardList,
    label: 'Convert to work order',
    disabledReason: offlineReason,
    onPress: () => openForm({quoteId: id}),
  };
}
