import * as logger from 'firebase-functions/logger';
import {HOUR_MS} from '~domain/dates/durations';
import {handleProcessorEvent} from '~server/onlinePayments/handleProcessorEvent';
import {pollAccounts} from '~server/onlinePayments/pollAccounts';
import {pollCheckouts} from '~server/onlinePayments/pollCheckouts';
import {readLedger} from '~support/businessState';
import {
  expectRecoveryFromEachFault,
  FAULT_TEST_TIMEOUT_MS,
} from '~support/faultInjection';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
} from '~support/invoices';
import {
  createOpenCheckout,
  runOwnerOperation,
  runSessionAction,
} from '~support/onlinePayments';

jest.mock('firebase-functions/logger');
jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

const PAID_LEDGER = {
  nextNumber: 1002,
  invoices: [
    {number: 'INV-1001', status: 'paid', amountPaid: 20000, paymentSum: 20000},
  ],
};

async function createPartlyPaidInvoice() {
  const fixture = await createInvoiceFixture();
  const invoice = await createSentInvoice(fixture);
  const payment = await recordTestPayment(fixture, invoice, {amount: 5000});
  return {...fixture, invoice, payment};
}

test('a replayed manual payment is recorded once', () =>
  expectRecoveryFromEachFault(
    {
      createFixture: createPartlyPaidInvoice,
      async runSteps(fixture) {
        const {status} = await recordTestPayment(fixture, fixture.invoice, {
          id: 'payment-2',
          amount: 15000,
        });
        expect(status).not.toBe('rejected');
      },
      readState: readLedger,
    },
    PAID_LEDGER,
  ));

test('a retried reversal is subtracted once', () =>
  expectRecoveryFromEachFault(
    {
      createFixture: createPartlyPaidInvoice,
      runSteps: fixture => reverseTestPayment(fixture, fixture.payment),
      readState: readLedger,
    },
    {
      nextNumber: 1002,
      invoices: [
        {number: 'INV-1001', status: 'sent', amountPaid: 0, paymentSum: 0},
      ],
    },
  ));

test('the poll after a failed webhook records one payment and one receipt', () =>
  expectRecoveryFromEachFault(
    {
      async createFixture() {
        const fixture = await createOpenCheckout({webhookMode: 'drop'});
        await runSessionAction(fixture, 'payCheckout');
        return fixture;
      },
      runSteps: ({context, accountId, sessionId}) =>
        handleProcessorEvent(context, {accountId, checkoutId: sessionId}),
      retrySteps: ({context}) => pollCheckouts(context),
      readState: async fixture => ({
        ...(await readLedger(fixture)),
        emails: (await reloadInvoice(fixture, fixture.invoice)).emails,
      }),
    },
    {...PAID_LEDGER, emails: [expect.objectContaining({kind: 'receipt'})]},
  ));

test('the webhook and the polls skip a business whose deletion is pending', async () => {
  const fixture = await createOpenCheckout();
  const {context, business} = fixture;
  await runOwnerOperation(fixture, 'deleteAccount', {
    businessName: business.name,
  });
  logger.error.mockClear();

  await runSessionAction(fixture, 'payCheckout');
  context.clock.advanceTime(HOUR_MS);
  await pollCheckouts(context);
  await pollAccounts(context);

  expect(logger.error).not.toHaveBeenCalled();
});
