import {
  summarizeMessage,
  TEAM_CHANNEL,
  TEAM_CHANNEL_TITLE,
} from '../../domain/chat/messages.js';
import {getMemberName} from '../../domain/members/roster.js';
import {joinDetails} from '../../domain/text.js';
import {canReadWorkOrder} from '../../domain/workOrders/access.js';
import {
  queryByBusiness,
  readRecord,
  readRecords,
} from '../firestore/records.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {getChannelKey, saveNotification} from './saveNotification.js';

/** A queue that was written offline arrives at once, and only its last message notifies. */
async function isSuperseded(db, message) {
  const [newest] = readRecords(
    await queryByBusiness(db, 'messages', message.businessId)
      .where('channel', '==', message.channel)
      .orderBy('syncedAt', 'desc')
      .orderBy('sentAt', 'desc')
      .limit(1)
      .get(),
  );
  return (
    newest?.senderId === message.senderId && newest.sentAt > message.sentAt
  );
}

export async function handleMessageChange(
  context,
  {before, after: message, changedAt},
) {
  const {db} = context;
  const {businessId, channel, senderId} = message;
  if (before || (await isSuperseded(db, message))) {
    return;
  }
  const {business, members} = await loadBusinessWithMembers(
    context,
    businessId,
  );
  const workOrder =
    channel === TEAM_CHANNEL
      ? null
      : readRecord(await db.doc(`workOrders/${channel}`).get());
  const canReadChannel = member =>
    channel === TEAM_CHANNEL || canReadWorkOrder(member, workOrder);

  await saveNotification(context, {
    recipients: members.filter(
      member => member.id !== senderId && canReadChannel(member),
    ),
    key: getChannelKey(channel),
    changedAt,
    kind: 'message',
    title: joinDetails(
      getMemberName(senderId, members, business),
      workOrder?.title ?? TEAM_CHANNEL_TITLE,
    ),
    body: summarizeMessage(message),
    target: {table: 'messages', id: channel},
  });
}
