import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Row, Stack, Text} from '~components/common';
import {getMessageTime} from '~domain/chat/messages';
import {formatDate, formatTime} from '~domain/dates/format';
import {formatRelativeDate} from '~domain/dates/relativeFormat';
import {getFirstName, joinDetails} from '~domain/text';
import {useUpload} from '~hooks/media/useUploads';
import {useMember} from '~hooks/members/useMember';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced} from '~hooks/store/useRecords';
import {SPACING, TILE_SIZES} from '~theme';
import DeliveryStatus from './DeliveryStatus';
import MessageBubble from './MessageBubble';

const OwnMessage = ({message, time, onOpenPhoto}) => {
  const upload = useUpload(message.id);
  const isQueued = useIsUnsynced('messages', message.id) || Boolean(upload);
  return (
    <Stack gap="xs" align="flex-end" style={styles.own}>
      <MessageBubble
        message={message}
        variant={isQueued ? 'queued' : 'sent'}
        onOpenPhoto={onOpenPhoto}
      />
      <DeliveryStatus
        isQueued={isQueued}
        hasFailed={Boolean(upload?.error)}
        time={time}
      />
    </Stack>
  );
};

const ReceivedMessage = ({message, time, onOpenPhoto}) => {
  const getMemberName = useGetMemberName();
  const senderName = getMemberName(message.senderId);
  return (
    <Row align="flex-end">
      <Avatar name={senderName} size={TILE_SIZES.xs} />
      <Stack gap="xs" align="flex-start" style={styles.received}>
        <Text variant="small" color="textSecondary" style={styles.byline}>
          {joinDetails(getFirstName(senderName), time)}
        </Text>
        <MessageBubble
          message={message}
          variant="received"
          onOpenPhoto={onOpenPhoto}
        />
      </Stack>
    </Row>
  );
};

/** `row` is an element of the result of `buildThreadRows`. */
const MessageRow = ({row, today, onOpenPhoto}) => {
  const {message, date, isFirstOfDay, isLate} = row;
  const business = useBusiness();
  const isOwn = message.senderId === useMember().id;
  const Message = isOwn ? OwnMessage : ReceivedMessage;
  const time = formatTime(getMessageTime(message), business);

  return (
    <Stack style={styles.row}>
      {isFirstOfDay && (
        <View role="heading" style={styles.day}>
          <Badge label={formatRelativeDate(date, {business, today})} />
        </View>
      )}
      <Message
        message={message}
        time={
          isLate ? `${formatDate(date, business, 'monthDay')}, ${time}` : time
        }
        onOpenPhoto={onOpenPhoto}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md},
  day: {alignSelf: 'center'},
  own: {marginLeft: '20%'},
  received: {flex: 1, marginRight: '14%'},
  byline: {maxWidth: '100%'},
});

export default MessageRow;
