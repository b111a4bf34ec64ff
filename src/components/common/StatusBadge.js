import Badge from './Badge';

const STATUS_BADGES = {
  draft: {label: 'Draft', tone: 'grey'},
  void: {label: 'Void', tone: 'grey'},
  expired: {label: 'Expired', tone: 'grey'},
  cancelled: {label: 'Cancelled', tone: 'grey'},
  sent: {label: 'Sent', tone: 'blue'},
  viewed: {label: 'Viewed', tone: 'blue'},
  scheduled: {label: 'Scheduled', tone: 'blue'},
  partial: {label: 'Partial', tone: 'orange'},
  in_progress: {label: 'In progress', tone: 'orange'},
  paid: {label: 'Paid', tone: 'green'},
  approved: {label: 'Approved', tone: 'green'},
  converted: {label: 'Converted', tone: 'green'},
  completed: {label: 'Completed', tone: 'green'},
  overdue: {label: 'Overdue', tone: 'red'},
  declined: {label: 'Declined', tone: 'red'},
};

/** Returns `{label, tone}` for a quote, invoice or work order status. */
export function getStatusBadge(status) {
  return STATUS_BADGES[status];
}

const StatusBadge = ({status}) => <Badge {...getStatusBadge(status)} />;

export default StatusBadge;
