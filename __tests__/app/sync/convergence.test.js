import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {sumBy} from '~domain/collections';
import {MINUTE_MS} from '~domain/dates/durations';
import {launchSessionAs, relaunchSession} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {
  createInvoiceFixture,
  createSentInvoice,
  reloadInvoice,
} from '~support/invoices';
import {createTestMember, listTestRecords} from '~support/server';

jest.setTimeout(3 * MINUTE_MS);

const STEPS = {
  addClient: (session, {value}) => session.createClient(`Client ${value}`),
  editClient: (session, {client, value}) =>
    session.updateRecord('clients', client.id, {phone: String(value)}),
  editInvoice: (session, {invoice, value}) =>
    session.updateRecord('invoices', invoice.id, {reminderDays: [value % 90]}),
  recordPayment: (session, {invoice, value}) =>
    session.recordPayment(invoice.id, value),
  disconnect: session => session.device.network.setMode('offline'),
  dropResponses: session =>
    session.device.network.setMode('dropping-responses'),
  reconnect: session => session.device.network.setMode('online'),
  restart: async session =>
    Object.assign(session, await relaunchSession(session)),
  replay: async session => {
    session.device.network.setMode('online');
    await session.waitForEmptyQueue();
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(1),
    name: fc.constantFrom(...Object.keys(STEPS)),
    value: fc.integer({min: 1, max: 6000}),
  }),
  {minLength: 30, maxLength: 30},
);

const sortById = records =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

test('two devices converge on the server after random edits and faults', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const fixture = await createInvoiceFixture({}, server);
      const {business, client, owner} = fixture;
      const invoice = await createSentInvoice(fixture);
      const secondOwner = await createTestMember(server, business, {
        role: 'owner',
      });
      const sessions = [
        await launchSessionAs(owner),
        await launchSessionAs(secondOwner),
      ];

      for (const {deviceIndex, name, value} of steps) {
        await STEPS[name](sessions[deviceIndex], {client, invoice, value});
      }
      for (const session of sessions) {
        await STEPS.replay(session);
      }

      for (const table of ['clients', 'invoices', 'payments']) {
        await waitFor(async () => {
          const serverRecords = sortById(
            await listTestRecords(server, table, business.id),
          );
          expect(
            sessions.map(session => sortById(session.getRecords(table))),
          ).toEqual([serverRecords, serverRecords]);
        });
      }
      const recordedAmount = sumBy(
        steps.filter(step => step.name === 'recordPayment'),
        step => step.value,
      );
      expect(
        sumBy(sessions[0].getRecords('payments'), payment => payment.amount),
      ).toBe(recordedAmount);
      expect((await reloadInvoice(fixture, invoice)).amountPaid).toBe(
        recordedAmount,
      );
    }),
    {seed: 20270107, numRuns: 3, endOnFailure: true, unbiased: true},
  ));
