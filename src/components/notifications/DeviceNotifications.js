import {useSystemNotifications} from '~hooks/notifications/useSystemNotifications';
import {useWorkOrderReminders} from '~hooks/notifications/useWorkOrderReminders';

/** A component of its own, so that its updates do not render the navigator again. */
const DeviceNotifications = () => {
  useSystemNotifications();
  useWorkOrderReminders();
  return null;
};

export default DeviceNotifications;
