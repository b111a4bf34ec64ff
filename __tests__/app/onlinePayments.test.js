import {waitFor} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {runStripeAction} from '~dev/fakes/stripe/client';
import {server} from '~support/app';
import {
  createConnectedFixture,
  launchAppAtOnlinePayments,
} from '~support/app/paymentFlow';
import {createInvoiceFixture} from '~support/invoices';
import {reloadBusiness} from '~support/onlinePayments';

function emitForegroundEvent() {
  AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener('active'));
}

test('opens onboarding, and shows the active account on return', async () => {
  const fixture = await createInvoiceFixture({}, server);
  const app = await launchAppAtOnlinePayments(fixture);

  await app.press('Connect Stripe');
  await app.findByText('Finish setting up');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('/onboarding/'),
    ),
  );
  const {processorAccountId: accountId} = await reloadBusiness(fixture);
  await runStripeAction(server, 'setAccountStatus', {
    accountId,
    status: 'active',
  });
  emitForegroundEvent();

  expect(await app.findByText('Clients can pay by card')).toBeOnTheScreen();
});

test('disconnects after a confirmation', async () => {
  const app = await launchAppAtOnlinePayments(await createConnectedFixture());

  await app.press('Disconnect Stripe');
  await app.press('Disconnect');

  expect(await app.findByText('Get paid by card')).toBeOnTheScreen();
});
