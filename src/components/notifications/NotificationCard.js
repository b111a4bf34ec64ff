import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {View} from 'react-native';
import {Card, IconTile, ListRow, Stack, Text} from '~components/common';
import {joinDetails} from '~domain/text';
import {useOpenNotification} from '~hooks/notifications/useNotifications';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SPACING} from '~theme';
import {formatRecentTime} from '~utils/formatRecentTime';

const KIND_ICONS = {
  email_failed: {icon: MailWarning, tone: 'red'},
  message: {icon: MessageCircle},
  payment_received: {icon: Banknote, tone: 'green'},
  quote_approved: {icon: CircleCheck, tone: 'green'},
  quote_declined: {icon: CircleX, tone: 'red'},
  quote_viewed: {icon: Eye, tone: 'blue'},
  unexpected_payment: {icon: Banknote, tone: 'orange'},
  work_order_assigned: {icon: CalendarPlus, tone: 'blue'},
  work_order_cancelled: {icon: CalendarX, tone: 'grey'},
  work_order_completed: {icon: ClipboardCheck, tone: 'green'},
  work_order_moved: {icon: CalendarClock, tone: 'orange'},
  work_order_unassigned: {icon: CalendarX, tone: 'grey'},
};

const NotificationCard = ({notification, today}) => {
  const {kind, title, body, createdAt, readAt} = notification;
  const styles = useStyles();
  const business = useBusiness();
  const openNotification = useOpenNotification();
  const time = formatRecentTime(createdAt, {business, today});

  return (
    <Card
      aria-label={joinDetails(!readAt && 'Unread', title, body, time)}
      style={styles.card}
      onPress={() => openNotification(notification)}>
      <ListRow
        // The server can have a kind that this version of the app does not.
        leading={<IconTile icon={Bell} {...KIND_ICONS[kind]} />}
        title={title}
        subtitle={body}
        trailing={
          <Stack gap="sm" align="flex-end" style={styles.trailing}>
            <Text variant="small" color={readAt ? 'textSecondary' : 'link'}>
              {time}
            </Text>
            {!readAt && <View style={styles.dot} />}
          </Stack>
        }
      />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {paddingVertical: SPACING.xs},
  trailing: {alignSelf: 'flex-start', maxWidth: '30%', paddingTop: SPACING.xxs},
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabIndicator,
  },
}));

export default NotificationCard;
