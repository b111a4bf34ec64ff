import {DAY_MS, HOUR_MS} from '../dates/durations.js';
import {formatCount} from '../text.js';

export const EXPORT_PATH = '/export';
export const EXPORT_TTL_MS = DAY_MS;

/**
 * Returns `running`, `completed`, `failed` or `expired`. An interrupted job
 * records nothing, so it reads as failed from its `deadlineAt`.
 */
export function getJobStatus(job, now) {
  if (job.status === 'queued' || job.status === 'running') {
    return now < job.deadlineAt ? 'running' : 'failed';
  }
  return job.expiresAt && now >= job.expiresAt ? 'expired' : job.status;
}

/** Returns the newest job of `kind`, or null. An export's `year` is null. */
export function findLatestJob(jobs, {kind, year = null}) {
  const [latestJob = null] = jobs
    .filter(job => job.kind === kind && job.year === year)
    .sort((first, second) => second.createdAt - first.createdAt);
  return latestJob;
}

export function getExportUrl(serverUrl, {publicToken}) {
  return `${serverUrl}${EXPORT_PATH}/${publicToken}`;
}

/** Relative, because the reader of a link can be in any time zone. */
export function formatExpiry({expiresAt}, now) {
  const hourCount = (expiresAt - now) / HOUR_MS;
  return hourCount < 1
    ? 'within an hour'
    : `in ${formatCount(Math.round(hourCount), 'hour')}`;
}
