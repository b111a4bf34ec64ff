import {Notice} from '~components/common';
import {findWorkOrderConflicts} from '~domain/schedule/conflicts';
import {formatDateTimeRange} from '~domain/schedule/format';
import {formatCount} from '~domain/text';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

/**
 * Names who `workOrder` (`{id, start, end, assigneeIds}`) double-books, and the
 * other work order. `isProposed` words it for a booking that is not saved yet.
 * `hasTitle` also names `workOrder` itself. Renders nothing without a conflict.
 */
const ConflictNotice = ({workOrder, isProposed, hasTitle, action}) => {
  const business = useBusiness();
  const workOrders = useRecords('workOrders');
  const getMemberName = useGetMemberName();
  const [conflict, ...otherConflicts] = findWorkOrderConflicts(
    workOrder,
    workOrders,
  );
  if (!conflict) {
    return null;
  }

  const {memberIds, otherWorkOrder, overlap} = conflict;
  const names = memberIds.map(getMemberName).join(' and ');
  const verb = memberIds.length > 1 ? 'are' : 'is';
  const remainder =
    otherConflicts.length > 0
      ? `, and ${formatCount(otherConflicts.length, 'other job')}`
      : '';

  return (
    <Notice
      tone="red"
      title={`${names} ${isProposed ? 'would be' : verb} double-booked`}
      message={`${hasTitle ? `${workOrder.title} overlaps` : 'Overlaps'} ${otherWorkOrder.title}, ${formatDateTimeRange(overlap, business)}${remainder}`}
      action={action}
    />
  );
};

export default ConflictNotice;
