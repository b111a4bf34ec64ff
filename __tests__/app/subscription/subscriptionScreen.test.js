import {Linking} from 'react-native';
import {server} from '~support/app';
import {launchAndPress} from '~support/appActions';
import {createTestBusiness} from '~support/server';

async function openSubscriptionScreen({autoRenews}) {
  const {owner} = await createTestBusiness(server, {
    subscription: {
      store: 'play_store',
      state: 'active',
      expiresAt: Date.parse('2027-04-16T02:00:00Z'),
      autoRenews,
    },
  });
  return launchAndPress(owner, ['More', 'Settings', /^Subscription/]);
}

test("shows the renewal date in the business's time zone", async () => {
  const app = await openSubscriptionScreen({autoRenews: true});

  expect(await app.findByText('Renews on')).toBeOnTheScreen();
  expect(app.getByText('Apr 15, 2027')).toBeOnTheScreen();
});

test('opens the billing store of a cancelled plan from Manage', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const app = await openSubscriptionScreen({autoRenews: false});
  await app.findByText('Ends on');

  await app.press('Manage subscription');

  expect(openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});
