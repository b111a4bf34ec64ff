import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {
  EmptyListPrompt,
  IconButton,
  List,
  Screen,
  ScreenHeader,
} from '~components/common';
import NotificationCard from '~components/notifications/NotificationCard';
import PermissionNotice from '~components/notifications/PermissionNotice';
import {useIsOwner} from '~hooks/members/useMember';
import {useNotificationPermission} from '~hooks/notifications/useNotificationPermission';
import {
  useNotifications,
  useUnreadNotificationCount,
} from '~hooks/notifications/useNotifications';
import {useToday} from '~hooks/store/useTime';

const NotificationsScreen = ({navigation}) => {
  const isOwner = useIsOwner();
  const today = useToday();
  const {notifications, markAllRead} = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const {isGranted, enableNotifications} = useNotificationPermission();

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Notifications"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : 'All caught up'}
          actions={
            unreadCount > 0 && (
              <IconButton
                icon={CheckCheck}
                label="Mark all as read"
                variant="header"
                onPress={markAllRead}
              />
            )
          }
          onBack={navigation.goBack}
        />
      }>
      <List
        toolbar={
          !isGranted && <PermissionNotice onEnable={enableNotifications} />
        }
        data={notifications}
        renderItem={({item}) => (
          <NotificationCard notification={item} today={today} />
        )}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={Bell}
            title="No notifications yet"
            message={
              isOwner
                ? 'Quote replies, payments, finished jobs and messages show up here.'
                : 'New jobs, schedule changes and messages show up here.'
            }
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
