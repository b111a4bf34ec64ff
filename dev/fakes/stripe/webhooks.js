import {createHmac} from 'node:crypto';
import {FAKE_WEBHOOK_SECRET} from './credentials.js';
import {createObjectId, getEpochSeconds} from './objects.js';

/** Deliveries per event. `reorder` holds events until the mode changes. */
export const DELIVERY_COUNTS = {deliver: 1, drop: 0, repeat: 2, reorder: 0};

/** Posts a signed `event`, and resolves to the response's status. */
export async function postWebhook(
  url,
  event,
  {secret = FAKE_WEBHOOK_SECRET, signedAt = Date.now()} = {},
) {
  // Indented like Stripe's, so that a re-serialised body fails verification.
  const body = JSON.stringify(event, null, 2);
  const timestamp = getEpochSeconds(signedAt);
  const digest = createHmac('sha256', secret)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const {status} = await fetch(url, {
    method: 'POST',
    body,
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'Stripe-Signature': `t=${timestamp},v1=${digest}`,
    },
  });
  return status;
}

export function createWebhooks({state, switches, clock, getWebhookUrl}) {
  const heldEvents = [];

  async function deliverEvent(event) {
    const status = await postWebhook(getWebhookUrl(), event);
    if (status >= 300) {
      console.error(`webhook ${event.type} was answered with status ${status}`);
    }
  }

  return {
    async emitEvent(type, object) {
      const event = {
        id: createObjectId('evt'),
        object: 'event',
        type,
        account: object.account,
        created: getEpochSeconds(clock.now()),
        data: {object: {...object}},
      };
      state.events.push(event);
      if (switches.webhookMode === 'reorder') {
        heldEvents.push(event);
      }
      const deliveries = Array(DELIVERY_COUNTS[switches.webhookMode]).fill(
        event,
      );
      for (const delivery of deliveries) {
        await deliverEvent(delivery);
      }
    },

    /** Delivers the held events, newest first. */
    async releaseEvents() {
      while (heldEvents.length > 0) {
        await deliverEvent(heldEvents.pop());
      }
    },
  };
}
