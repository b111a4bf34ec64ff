import {getLocalDate} from '../../domain/dates/calendar.js';
import {formatDate, formatTime} from '../../domain/dates/format.js';
import {listAssigneeEvents} from '../../domain/notifications/workOrderEvents.js';
import {joinDetails} from '../../domain/text.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {getChannelKey, saveNotification} from './saveNotification.js';

const ASSIGNEE_TITLES = {
  work_order_assigned: 'New job for you',
  work_order_moved: 'Job moved',
  work_order_unassigned: 'You’re no longer on this job',
  work_order_cancelled: 'Job cancelled',
};

function formatStart({start}, business) {
  const date = getLocalDate(start, business.timeZone);
  return `${formatDate(date, business, 'shortWeekday')}, ${formatTime(start, business)}`;
}

export async function handleWorkOrderChange(
  context,
  {before, after: workOrder, changedAt},
) {
  const {id, businessId, title, updatedBy} = workOrder;
  const assigneeEvents = listAssigneeEvents(before, workOrder);
  const isCompletion =
    workOrder.status === 'completed' && before?.status !== 'completed';
  if (assigneeEvents.length === 0 && !isCompletion) {
    return;
  }
  const {business, members, owners} = await loadBusinessWithMembers(
    context,
    businessId,
  );

  const notifyMembers = (recipients, notification) =>
    saveNotification(context, {
      recipients: recipients.filter(member => member.id !== updatedBy),
      key: `workOrders/${id}/${notification.kind}`,
      changedAt,
      target: {table: 'workOrders', id},
      ...notification,
    });

  if (isCompletion) {
    await notifyMembers(owners, {
      kind: 'work_order_completed',
      title: 'Job completed',
      body: joinDetails(title, `Signed by ${workOrder.signerName}`),
    });
  }
  for (const {kind, recipientIds} of assigneeEvents) {
    await notifyMembers(
      members.filter(member => recipientIds.includes(member.id)),
      {
        kind,
        title: ASSIGNEE_TITLES[kind],
        body: joinDetails(title, formatStart(workOrder, business)),
        // Replaces the last message of a thread that is no longer readable.
        ...(kind === 'work_order_unassigned' && {
          key: getChannelKey(id),
          target: null,
        }),
      },
    );
  }
}
