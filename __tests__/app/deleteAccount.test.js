import {launchAppAs, server} from '~support/app';
import {getStoredText, launchAndPress} from '~support/appActions';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
  getTestRecord,
} from '~support/server';

function openDeletionScreen(member) {
  return launchAndPress(member, ['More', 'Settings', 'Delete account']);
}

async function confirmDeletion(app, buttonName) {
  await app.press(buttonName);
  await app.press('Delete for good');
  await app.findByRole('button', {name: 'Email me a code'});
}

test('deletes the business of a last owner with a lapsed subscription', async () => {
  const {business, owner} = await createTestBusiness(server, {
    subscriptionActive: false,
    subscription: {
      store: 'play_store',
      state: 'on_hold',
      expiresAt: 0,
      autoRenews: true,
    },
  });
  const app = await openDeletionScreen(owner);
  await app.findByText(/must cancel it in their Google Play account/);
  await app.press('Delete account and business');
  await app.findByText('That doesn’t match the business’s name');

  await app.enterText('Type “Reyes Plumbing” to confirm', 'Reyes Plumbing');
  await confirmDeletion(app, 'Delete account and business');

  expect(await getTestRecord(server, 'businesses', business.id)).toBeNull();
});

test('clears the device of a deleted crew member', async () => {
  const {business} = await createTestBusiness(server);
  const app = await openDeletionScreen(
    await createTestMember(server, business),
  );

  await confirmDeletion(app, 'Delete my account');

  expect(getStoredText(app)).not.toMatch(/Reyes Plumbing|Sam Carter|@example/);
});

test('deletes a user without a business from Business Setup', async () => {
  const user = await createTestUser(server);

  await confirmDeletion(await launchAppAs(user), 'Delete my account');

  await expect(server.auth.getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('removes the stored records when Auth drops the user', async () => {
  const {owner} = await createTestBusiness(server);
  const app = await launchAppAs(owner);
  await app.findByText('Welcome, Dana');

  await app.adapters.backend.signOut();

  await app.findByRole('button', {name: 'Email me a code'});
  expect(getStoredText(app)).not.toContain('Reyes Plumbing');
});
