import {runIsolated} from './runIsolated.js';

const SCHEDULED_JOBS = [];

export async function runScheduledJobs(context) {
  for (const runJob of SCHEDULED_JOBS) {
    await runIsolated(runJob.name, () => runJob(context));
  }
}
