import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';
import {Card, IconTile, Row, Stack, Text} from '~components/common';
import {
  formatUnreadCount,
  getMessageTime,
  summarizeMessage,
} from '~domain/chat/messages';
import {getFirstName, joinDetails} from '~domain/text';
import {useMessageDraft} from '~hooks/chat/useComposer';
import {useUnreadMessageCount} from '~hooks/chat/useConversations';
import {useMember} from '~hooks/members/useMember';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SPACING} from '~theme';
import {formatRecentTime} from '~utils/formatRecentTime';

function usePreview({channel, workOrder, lastMessage}, timeOptions) {
  const member = useMember();
  const getMemberName = useGetMemberName();
  const draft = useMessageDraft(channel).trim();

  if (draft) {
    return `Draft: ${draft}`;
  }
  if (lastMessage) {
    const {senderId} = lastMessage;
    const sender =
      senderId === member.id ? 'You' : getFirstName(getMemberName(senderId));
    return `${sender}: ${summarizeMessage(lastMessage)}`;
  }
  return workOrder
    ? joinDetails(
        workOrder.clientName,
        formatRecentTime(workOrder.start, timeOptions),
      )
    : 'Message everyone on the team';
}

const ConversationCard = ({conversation, today}) => {
  const {channel, title, workOrder, lastMessage} = conversation;
  const styles = useStyles();
  const navigation = useNavigation();
  const business = useBusiness();
  const timeOptions = {business, today};
  const preview = usePreview(conversation, timeOptions);
  const unreadCount = useUnreadMessageCount(channel);
  const isUnread = unreadCount > 0;
  const countLabel = formatUnreadCount(unreadCount);
  const time =
    lastMessage && formatRecentTime(getMessageTime(lastMessage), timeOptions);

  return (
    <Card
      aria-label={joinDetails(
        title,
        isUnread && `${countLabel} unread`,
        preview,
        time,
      )}
      onPress={() => navigation.navigate('Thread', {channel})}>
      <Row gap="md">
        <IconTile
          icon={workOrder ? ClipboardList : Users}
          tone={workOrder ? undefined : 'orange'}
        />
        <Stack gap="xxs" style={styles.fill}>
          <Row>
            <Text
              variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
              numberOfLines={1}
              style={styles.fill}>
              {title}
            </Text>
            <Text variant="small" color={isUnread ? 'link' : 'textSecondary'}>
              {time}
            </Text>
          </Row>
          <Row>
            <Text
              variant="caption"
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.fill}>
              {preview}
            </Text>
            {isUnread && (
              <View style={styles.count}>
                <Text variant="smallStrong" color="onAccent" align="center">
                  {countLabel}
                </Text>
              </View>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  count: {
    minWidth: SPACING.xl,
    paddingHorizontal: SPACING.compact,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));

export default ConversationCard;
