import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {IconButton} from '~components/common';
import {useUnreadMessageCount} from '~hooks/chat/useConversations';

/** The header button that opens a work order's thread. */
const ThreadButton = ({workOrderId}) => {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount(workOrderId);
  return (
    <IconButton
      icon={MessageCircle}
      label={unreadCount > 0 ? `Job chat, ${unreadCount} unread` : 'Job chat'}
      variant="header"
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Thread', {channel: workOrderId})}
    />
  );
};

export default ThreadButton;
