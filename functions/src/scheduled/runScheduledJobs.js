import {checkDuePurchases} from '../subscriptions/checkDuePurchases.js';
import {runIsolated} from './runIsolated.js';

const SCHEDULED_JOBS = [checkDuePurchases];

export async function runScheduledJobs(context) {
  for (const runJob of SCHEDULED_JOBS) {
    await runIsolated(runJob.name, () => runJob(context));
  }
}
