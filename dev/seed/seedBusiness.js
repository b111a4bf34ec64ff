import {
  addDaysToDate,
  getEpochMs,
  getLocalDate,
} from '../../functions/domain/dates/calendar.js';
import {MINUTE_MS} from '../../functions/domain/dates/durations.js';
import {runScheduledJobs} from '../../functions/src/scheduled/runScheduledJobs.js';
import {BUSINESS, BUSINESS_STEPS} from './business.js';
import {CATALOG_STEPS} from './catalog.js';
import {CHAT_STEPS} from './chat.js';
import {CLIENT_STEPS} from './clients.js';
import {CREW_STEPS} from './crew.js';
import {INVOICE_STEPS} from './invoices.js';
import {ONLINE_PAYMENT_STEPS} from './onlinePayments.js';
import {QUOTE_STEPS} from './quotes.js';
import {WORK_ORDER_STEPS} from './workOrders.js';

/**
 * A step is `{daysAgo, run(context)}`. `daysAgo` is at least 1, so that no
 * record is dated in the future. The steps of one day run in this order.
 */
const SEED_STEPS = [
  ...BUSINESS_STEPS,
  ...CREW_STEPS,
  ...CLIENT_STEPS,
  ...CATALOG_STEPS,
  ...QUOTE_STEPS,
  ...ONLINE_PAYMENT_STEPS,
  ...INVOICE_STEPS,
  ...WORK_ORDER_STEPS,
  ...CHAT_STEPS,
];

const FIRST_STEP_TIME = '10:00';
const STEP_INTERVAL_MS = 10 * MINUTE_MS;

/** Replays the business's history through the server code, setting `context.clock`. */
export async function seedBusiness(context) {
  const {clock} = context;
  const {timeZone} = BUSINESS;
  const today = getLocalDate(clock.now(), timeZone);
  const dayOffsets = new Set(
    SEED_STEPS.map(step => step.daysAgo).sort(
      (first, second) => second - first,
    ),
  );

  for (const daysAgo of dayOffsets) {
    const date = addDaysToDate(today, -daysAgo);
    clock.setTime(getEpochMs(date, FIRST_STEP_TIME, timeZone));
    for (const {run} of SEED_STEPS.filter(step => step.daysAgo === daysAgo)) {
      await run(context);
      clock.advanceTime(STEP_INTERVAL_MS);
    }
    // Delivers the mail and archives the paid invoices, as the triggers would.
    await runScheduledJobs(context);
  }
}
