import {useEffect, useState} from 'react';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {pickFields} from '~domain/collections';
import {SECOND_MS} from '~domain/dates/durations';
import {getBookingChanges} from '~domain/schedule/buildSchedule';
import {convertToAssigneeIds} from '~domain/schedule/columns';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {
  useOpenWorkOrder,
  useOpenWorkOrderForm,
} from '~hooks/workOrders/useOpenWorkOrder';

const UNDO_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Returns the schedule's `actions`, and `lastMove` (`{workOrder, previousFields}`)
 * while it can be undone.
 */
export function useScheduleActions() {
  const openWorkOrder = useOpenWorkOrder();
  const openForm = useOpenWorkOrderForm();
  const requireSubscription = useSubscriptionGuard();
  const {updateRecord} = useRecordWriter();
  const [lastMove, setLastMove] = useState(null);

  useEffect(() => {
    const timeout =
      lastMove && setTimeout(() => setLastMove(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [lastMove]);

  const actions = {
    openForm,
    openWorkOrder: ({id}) => openWorkOrder(id),
    editWorkOrder: ({id}) => openForm({workOrderId: id}),
    bookSlot: (column, {start}) =>
      openForm({start, assigneeIds: convertToAssigneeIds([column.id])}),

    moveWorkOrder(workOrder, booking) {
      const changes = getBookingChanges(workOrder, booking);
      const fieldNames = Object.keys(changes);
      if (fieldNames.length === 0) {
        return;
      }
      requireSubscription(() => {
        updateRecord('workOrders', workOrder.id, changes);
        setLastMove({
          workOrder: {...workOrder, ...changes},
          previousFields: pickFields(workOrder, fieldNames),
        });
      });
    },

    undoMove() {
      updateRecord(
        'workOrders',
        lastMove.workOrder.id,
        lastMove.previousFields,
      );
      setLastMove(null);
    },
  };

  return {actions, lastMove};
}
