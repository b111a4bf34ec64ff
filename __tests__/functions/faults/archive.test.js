import {HOUR_MS} from '~domain/dates/durations';
import {archiveDueInvoices} from '~server/archive/archiveDueInvoices';
import {archiveInvoice} from '~server/archive/archiveInvoice';
import {deleteExpiredFiles} from '~server/files/deleteExpiredFiles';
import {readStoredFile} from '~support/archive';
import {listFileNames} from '~support/businessState';
import {
  expectRecoveryFromEachFault,
  FAULT_TEST_TIMEOUT_MS,
} from '~support/faultInjection';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reverseTestPayment,
} from '~support/invoices';
import {listTestRecords} from '~support/server';

jest.mock('firebase-functions/logger');
jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

describe('the hourly run after a failed archiveInvoice', () => {
  async function createPaidInvoice() {
    const fixture = await createInvoiceFixture();
    const invoice = await createSentInvoice(fixture);
    const payment = await recordTestPayment(fixture, invoice);
    return {...fixture, invoice, payment};
  }

  const scenario = {
    runSteps: ({context, invoice}) => archiveInvoice(context, invoice),
    async retrySteps({context}) {
      context.clock.advanceTime(HOUR_MS);
      await archiveDueInvoices(context);
      await deleteExpiredFiles(context);
    },
    async readState(fixture) {
      const items = await listTestRecords(
        fixture.context,
        'archiveItems',
        fixture.business.id,
      );
      const bytes = await readStoredFile(fixture, items[0]);
      return {
        months: items.map(item => item.month),
        fileNames: await listFileNames(fixture),
        fileHeader: bytes.toString('ascii', 0, 4),
      };
    },
  };
  const ONE_PDF = {fileNames: ['INV-1001 Maria Lopez.pdf'], fileHeader: '%PDF'};

  test('leaves one PDF of a paid invoice', () =>
    expectRecoveryFromEachFault(
      {...scenario, createFixture: createPaidInvoice},
      {...ONE_PDF, months: [3]},
    ));

  test('leaves one PDF of an invoice that was reopened and paid again', () =>
    expectRecoveryFromEachFault(
      {
        ...scenario,
        async createFixture() {
          const fixture = await createPaidInvoice();
          await archiveInvoice(fixture.context, fixture.invoice);
          await reverseTestPayment(fixture, fixture.payment);
          await recordTestPayment(fixture, fixture.invoice, {
            paidAt: Date.parse('2027-02-15T15:00:00Z'),
          });
          return fixture;
        },
      },
      {...ONE_PDF, months: [2]},
    ));
});
