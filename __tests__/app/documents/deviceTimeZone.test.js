import {runInThisContext} from 'node:vm';
import {server} from '~support/app';
import {launchInvoiceScreen, waitForRecords} from '~support/documentScreens';
import {createDraftInvoice, createInvoiceFixture} from '~support/invoices';

// Jest's process.env is a copy. TZ takes effect only on the main context's.
const workerEnv = runInThisContext('process.env');
const getDeviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
const initialTimeZone = getDeviceTimeZone();

afterEach(() => {
  workerEnv.TZ = initialTimeZone;
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'keeps dueDate when a draft is saved on a device in %s',
  async timeZone => {
    workerEnv.TZ = timeZone;
    expect(getDeviceTimeZone()).toBe(timeZone);
    const fixture = await createInvoiceFixture(
      {timeZone: 'America/Chicago'},
      server,
    );
    await createDraftInvoice(fixture, {dueDate: '2027-03-31'});
    const app = await launchInvoiceScreen(fixture);

    await app.enterText('Notes for the client', 'Edited abroad');

    expect(app.getByLabelText('Due date, Mar 31, 2027')).toBeOnTheScreen();
    await waitForRecords(fixture, 'invoices', [
      {notes: 'Edited abroad', dueDate: '2027-03-31'},
    ]);
  },
);
