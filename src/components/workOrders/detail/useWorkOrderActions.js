import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import User from 'lucide-react-native/icons/user';
import {useConfirm} from '~components/common';
import {useInvoiceAction} from '~components/invoices/useInvoiceAction';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {useIsOwner} from '~hooks/members/useMember';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useOpenWorkOrderForm} from '~hooks/workOrders/useOpenWorkOrder';

/**
 * Returns what the member can do with `workOrder`: `footerActions` as Button
 * props, and for the owner role `menuActions` and `editWorkOrder`.
 */
export function useWorkOrderActions(workOrder) {
  const {id: workOrderId, clientId, invoiceId} = workOrder;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwner = useIsOwner();
  const openForm = useOpenWorkOrderForm();
  const requireSubscription = useSubscriptionGuard();
  const {updateRecord} = useRecordWriter();
  const invoiceAction = useInvoiceAction({
    invoiceId,
    operationName: 'createWorkOrderInvoice',
    input: {workOrderId},
    label: 'Create invoice',
  });

  const setStatus = status => updateRecord('workOrders', workOrderId, {status});
  const editWorkOrder = () => openForm({workOrderId});
  const cancelWorkOrder = async () => {
    const isConfirmed = await confirm({
      title: 'Cancel this job?',
      message: 'It comes off the schedule. Its photos and notes are kept.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (isConfirmed) {
      setStatus('cancelled');
    }
  };
  const createAction = (label, icon, run) => ({
    label,
    icon,
    onPress: () => requireSubscription(run),
  });

  const completeAction = createAction('Complete job', CircleCheck, () =>
    navigation.navigate('SignOff', {workOrderId}),
  );
  const footerActions = {
    scheduled: [
      {...completeAction, icon: null, variant: 'outline'},
      createAction('Start job', Play, () => setStatus('in_progress')),
    ],
    in_progress: [completeAction],
    completed: [invoiceAction],
    cancelled: [
      createAction('Reopen job', RotateCcw, () => setStatus('scheduled')),
    ],
  }[workOrder.status];
  const isOpen = isWorkOrderOpen(workOrder);

  if (!isOwner) {
    return {footerActions: isOpen ? footerActions : []};
  }
  return {
    footerActions,
    editWorkOrder,
    menuActions: [
      {label: 'Edit work order', icon: Pencil, onPress: editWorkOrder},
      {
        label: 'View client',
        icon: User,
        onPress: () => navigation.push('Client', {clientId}),
      },
      workOrder.status !== 'completed' && invoiceAction,
      isOpen && {
        ...createAction('Cancel job', Ban, cancelWorkOrder),
        isDestructive: true,
      },
    ],
  };
}
