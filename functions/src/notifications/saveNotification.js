import {createHash} from 'node:crypto';
import {createRecord, readRecord, updateRecord} from '../firestore/records.js';

const MAX_BODY_LENGTH = 300;

/** The key of a channel's message notification. */
export function getChannelKey(channel) {
  return `messages/${channel}`;
}

function getNotificationRef(db, {businessId, id, role}, key) {
  const hash = createHash('sha256')
    .update(`${businessId}/${id}/${role}/${key}`)
    .digest('hex');
  return db.doc(`notifications/${hash}`);
}

/**
 * Each of `recipients`, which are member records, has one notification for
 * `key`. Only a later `changedAt` replaces it, so an event that is repeated or
 * arrives out of order changes nothing.
 */
export async function saveNotification(
  {db},
  {recipients, key, changedAt, body, ...content},
) {
  const fields = {
    ...content,
    body: Array.from(body).slice(0, MAX_BODY_LENGTH).join(''),
    createdAt: changedAt,
    updatedAt: changedAt,
    readAt: null,
  };

  await Promise.all(
    recipients.map(recipient =>
      db.runTransaction(async transaction => {
        const ref = getNotificationRef(db, recipient, key);
        const stored = readRecord(await transaction.get(ref));
        if (!stored) {
          createRecord(transaction, ref, {
            ...fields,
            businessId: recipient.businessId,
            ownerId: recipient.id,
            // Hides an owner's amounts from them if they become crew.
            recipientRole: recipient.role,
          });
        } else if (stored.createdAt < changedAt) {
          updateRecord(transaction, ref, fields);
        }
      }),
    ),
  );
}
