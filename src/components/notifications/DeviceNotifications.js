import {useJobReminders} from '~hooks/useJobReminders';
import {useSystemNotifications} from '~hooks/useSystemNotifications';

/** A component of its own, so that its updates do not render the navigator again. */
const DeviceNotifications = () => {
  useSystemNotifications();
  useJobReminders();
  return null;
};

export default DeviceNotifications;
