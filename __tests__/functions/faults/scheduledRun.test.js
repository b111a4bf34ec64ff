import {EventEmitter, once} from 'node:events';
import {processDueRecords} from '~server/scheduled/processDueRecords';
import {runScheduledJobs} from '~server/scheduled/runScheduledJobs';
import {sendTestInvoice} from '~support/invoices';
import {createOpenCheckout} from '~support/onlinePayments';
import {createTestContext} from '~support/server';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

describe('runScheduledJobs while Stripe does not respond', () => {
  let context;
  let timeoutsMs;

  // The request outlasts the timeout of its job, and fails only after an email.
  beforeEach(async () => {
    const fixture = await createOpenCheckout();
    await sendTestInvoice(fixture, fixture.invoice);
    ({context} = fixture);
    const {clock, mailer} = context;
    const mailEvents = new EventEmitter();
    let controller;
    timeoutsMs = [];
    jest.spyOn(AbortSignal, 'timeout').mockImplementation(timeoutMs => {
      timeoutsMs.push(timeoutMs);
      controller = new AbortController();
      return controller.signal;
    });

    await runScheduledJobs({
      ...context,
      paymentProcessor: {
        ...context.paymentProcessor,
        async getCheckoutState() {
          clock.advanceTime(timeoutsMs.at(-1));
          controller.abort();
          await once(mailEvents, 'sent');
          throw new Error('getCheckoutState timed out');
        },
      },
      mailer: {
        async sendMail(message) {
          await mailer.sendMail(message);
          mailEvents.emit('sent');
        },
      },
    });
  });

  test('delivers the queued mail', () => {
    expect(context.mailer.sentMessages).toHaveLength(1);
  });

  test('reserves 30 seconds for the next job, and carries unused time over', () => {
    expect(timeoutsMs.slice(2, 5)).toEqual([30000, 60000, 90000]);
  });
});

describe('processDueRecords with 50 records that always fail', () => {
  const INDEXES = Array.from({length: 50}, (_, index) => index);
  const DUE_QUERY = {table: 'tasks', dueField: 'dueAt'};
  let context;

  beforeEach(async () => {
    context = createTestContext();
    const batch = context.db.batch();
    for (const index of INDEXES) {
      // Equal values of `dueAt` span each page boundary.
      batch.set(context.db.doc(`tasks/${100 + index}`), {
        index,
        dueAt: Math.floor(index / 7),
      });
    }
    await batch.commit();
  });

  /** Returns the indexes that one pass reaches. */
  async function runPass({timesOut}) {
    const controller = new AbortController();
    const indexes = [];
    await processDueRecords(
      {...context, signal: controller.signal},
      DUE_QUERY,
      (_, {index}) => {
        indexes.push(index);
        if (timesOut) {
          controller.abort();
        }
        throw new Error(`index ${index} failed`);
      },
    );
    return indexes;
  }

  test('ends with the page during which the signal aborts', async () => {
    expect(await runPass({timesOut: true})).toEqual(INDEXES.slice(0, 20));
  });

  test('reaches every record in three passes that each time out', async () => {
    expect([
      ...(await runPass({timesOut: true})),
      ...(await runPass({timesOut: true})),
      ...(await runPass({timesOut: true})),
    ]).toEqual(INDEXES);
  });

  test('resumes after a page that never settles, and wraps around', async () => {
    await new Promise(resolve => {
      processDueRecords(context, DUE_QUERY, () => {
        resolve();
        return new Promise(() => {});
      });
    });

    expect(await runPass({timesOut: false})).toEqual([
      ...INDEXES.slice(20),
      ...INDEXES.slice(0, 20),
    ]);
  });

  test('starts from the oldest record after a complete pass', async () => {
    await runPass({timesOut: true});
    await runPass({timesOut: false});

    expect(await runPass({timesOut: false})).toEqual(INDEXES);
  });
});
