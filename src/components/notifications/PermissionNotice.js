import BellOff from 'lucide-react-native/icons/bell-off';
import {Notice} from '~components/common';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';

const PermissionNotice = ({onEnable}) => {
  const {run: enableNotifications} = useAsyncAction(onEnable);
  return (
    <Notice
      icon={BellOff}
      message="Alerts and job reminders are off on this phone."
      action={{label: 'Turn on', onPress: enableNotifications}}
    />
  );
};

export default PermissionNotice;
