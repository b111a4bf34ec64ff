import {DAY_MS} from '~domain/dates/durations';
import {runDueBusinessDeletions} from '~server/accounts/runBusinessDeletion';
import {FINAL_PASS_DELAY_MS} from '~server/accounts/startBusinessDeletion';
import {
  createOpenCheckout,
  runOwnerOperation,
  runSessionAction,
} from '~support/onlinePayments';

let fixture, context, stripe;

beforeEach(async () => {
  fixture = await createOpenCheckout();
  ({context, stripe} = fixture);
  await runOwnerOperation(fixture, 'deleteAccount', {
    businessName: fixture.business.name,
  });
});

/** Returns the ids of the collections that still have a document. */
async function runScheduledPass(delayMs = FINAL_PASS_DELAY_MS) {
  context.clock.advanceTime(delayMs);
  await runDueBusinessDeletions(context);
  const collections = await context.db.listCollections();
  return collections.map(({id}) => id).sort();
}

function getSessionStatus() {
  return stripe.state.sessions[fixture.sessionId].status;
}

test('expires the open checkout of a deleted business', async () => {
  await runScheduledPass();

  expect(getSessionStatus()).toBe('expired');
});

test('completes the deletion if the client pays before the job runs', async () => {
  await runSessionAction(fixture, 'payCheckout');

  expect(await runScheduledPass()).toEqual([]);
});

describe('during a processor outage', () => {
  beforeEach(() => stripe.actions.setApiMode({mode: 'down'}));

  test('deletes everything except the checkout and the job', async () => {
    expect(await runScheduledPass()).toEqual([
      'businessDeletions',
      'checkoutSessions',
    ]);
  });

  test('expires the checkout in the first pass after the outage', async () => {
    await runScheduledPass();
    stripe.actions.setApiMode({mode: 'up'});

    await runScheduledPass();

    expect(getSessionStatus()).toBe('expired');
  });

  test('completes once the checkout has reached its maximum lifetime', async () => {
    expect(await runScheduledPass(DAY_MS)).toEqual([]);
  });
});
