import {addDaysToDate, getEpochMs, getLocalDate} from '~domain/dates/calendar';
import {server} from '~support/app';
import {launchAppAtInvoice} from '~support/app/paymentFlow';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';

test('an unpaid invoice due yesterday is overdue, with the +7 reminder queued', async () => {
  const fixture = await createInvoiceFixture({}, server);
  const {timeZone} = fixture.business;
  const today = getLocalDate(server.clock.now(), timeZone);
  const invoice = await createSentInvoice(fixture, {
    dueDate: addDaysToDate(today, -1),
  });

  const app = await launchAppAtInvoice({...fixture, invoice});

  expect(await app.findByText('Reminder queued')).toBeOnTheScreen();
  expect(app.getByText('7 days after the due date')).toBeOnTheScreen();
  expect(app.getByText('Overdue')).toBeOnTheScreen();
  expect(invoice.nextReminderAt).toBe(
    getEpochMs(addDaysToDate(today, 6), '09:00', timeZone),
  );
});
