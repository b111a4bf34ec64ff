import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {StyleSheet} from 'react-native';
import {Notice, Stack} from '~components/common';
import {formatDateTimeRange} from '~domain/schedule/format';
import {joinDetails} from '~domain/text';
import {useIsOwner} from '~hooks/members/useMember';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {SPACING} from '~theme';
import ConflictNotice from './ConflictNotice';

/** The bottom padding with which the last row can scroll above a notice. */
export const NOTICE_INSET = 104;

/** Positioned absolutely over the bottom of the grid. */
const ScheduleNotices = ({schedule, activeDrag, lastMove, actions}) => {
  const business = useBusiness();
  const isOwner = useIsOwner();
  const getMemberName = useGetMemberName();

  if (activeDrag) {
    return (
      <Stack style={styles.notices}>
        <ConflictNotice workOrder={activeDrag.movedWorkOrder} isProposed />
      </Stack>
    );
  }

  const conflictingWorkOrders = schedule.blocks
    .filter(block => block.hasConflict)
    .map(block => block.workOrder);
  const conflictingWorkOrder =
    conflictingWorkOrders.find(({id}) => id === lastMove?.workOrder.id) ??
    conflictingWorkOrders[0];
  return (
    <Stack gap="sm" style={styles.notices}>
      {schedule.blocks.length === 0 && (
        <Notice
          tone="grey"
          icon={CalendarDays}
          title="Nothing booked"
          message={
            isOwner
              ? 'Tap an empty slot to book a job.'
              : 'Jobs show here once they’re assigned to you.'
          }
        />
      )}
      {conflictingWorkOrder && (
        <ConflictNotice
          workOrder={conflictingWorkOrder}
          hasTitle
          action={
            isOwner && {
              label: 'Fix',
              onPress: () => actions.editWorkOrder(conflictingWorkOrder),
            }
          }
        />
      )}
      {lastMove && (
        <Notice
          tone="green"
          title={`Moved ${lastMove.workOrder.title}`}
          message={joinDetails(
            lastMove.workOrder.assigneeIds.map(getMemberName).join(', ') ||
              'Unassigned',
            formatDateTimeRange(lastMove.workOrder, business),
          )}
          action={{label: 'Undo', onPress: actions.undoMove}}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: SPACING.md,
  },
});

export default ScheduleNotices;
