import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '~components/common';
import {useUnreadNotificationCount} from '~hooks/notifications/useNotifications';

const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      variant="header"
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
