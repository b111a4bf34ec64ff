import {randomUUID} from 'node:crypto';
import {TEAM_CHANNEL} from '../../functions/domain/chat/messages.js';
import {storeUpload} from '../../functions/src/files/storeUpload.js';
import {readRecords} from '../../functions/src/firestore/records.js';
import {handleQuoteChange} from '../../functions/src/notifications/handleQuoteChange.js';
import {handleWorkOrderChange} from '../../functions/src/notifications/handleWorkOrderChange.js';
import {TEST_LOGINS} from '../testLogins.js';
import {applySeedOp} from './operations.js';
import {PHOTOS, renderPhoto} from './photos.js';

const {owner, marcus, priya, tom} = TEST_LOGINS;

const SINK_JOB = 'Kitchen sink repipe';

/** Days ago, work order title (null for the team), sender, text and photo. */
const MESSAGES = [
  [
    3,
    null,
    owner,
    'This week’s jobs are on the schedule. Shout if one clashes.',
  ],
  [3, null, tom, 'Looks good. The van is back from the shop.'],
  [2, 'Panel swap', priya, 'Permit is approved. I’ll pick up the 200 A panel.'],
  [1, null, priya, 'Who has the long ladder?'],
  [1, null, marcus, 'I do. I’ll leave it at the yard tonight.'],
  [
    1,
    SINK_JOB,
    owner,
    'Grace sent this. The trap is rusted right through.',
    PHOTOS[0],
  ],
  [1, SINK_JOB, marcus, 'Both valves look seized too. OK to swap them?'],
  [1, SINK_JOB, owner, 'Yes, go ahead. Take photos when you’re done.'],
];

async function listRecords({db}, table) {
  return readRecords(await db.collection(table).get());
}

async function sendMessage(context, [title, sender, body, photo]) {
  const id = randomUUID();
  const workOrders = await listRecords(context, 'workOrders');
  const workOrderId = workOrders.find(order => order.title === title)?.id;
  const photoUrl = photo
    ? await storeUpload(context, sender, {
        params: {fileId: id, purpose: 'message', workOrderId},
        readImage: () => renderPhoto(photo),
      })
    : null;
  const sentAt = context.clock.now();
  await applySeedOp(context, sender, 'messages', {
    id,
    channel: workOrderId ?? TEAM_CHANNEL,
    body,
    hasPhoto: Boolean(photo),
    photoUrl,
    sentAt,
    createdAt: sentAt,
  });
}

/** Triggers do not run during the seed, so this passes them each record's last change. */
async function createNotifications(context) {
  for (const workOrder of await listRecords(context, 'workOrders')) {
    await handleWorkOrderChange(context, {
      before: null,
      after: workOrder,
      changedAt: workOrder.updatedAt,
    });
  }
  for (const quote of await listRecords(context, 'quotes')) {
    await handleQuoteChange(context, {
      before: {status: 'sent'},
      after: quote,
      changedAt: quote.approvedAt ?? quote.declinedAt ?? quote.viewedAt,
    });
  }
}

export const CHAT_STEPS = [
  ...MESSAGES.map(([daysAgo, ...message]) => ({
    daysAgo,
    run: context => sendMessage(context, message),
  })),
  {daysAgo: 1, run: createNotifications},
];
