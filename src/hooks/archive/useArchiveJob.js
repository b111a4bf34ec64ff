import {useState} from 'react';
import {findLatestJob, getJobStatus} from '~domain/archive/jobs';
import {useOperation} from '~hooks/requests/useOperation';
import {useRecords} from '~hooks/store/useRecords';
import {useNow} from '~hooks/store/useTime';

const OPERATION_NAMES = {export: 'exportArchive', year_close: 'closeYear'};

/**
 * Returns `{job, status, startJob}` for the newest job of `kind`. `status` is
 * `idle` or a result of `getJobStatus`. A running `job` is null until it is pulled.
 */
export function useArchiveJob(kind, input = {}) {
  const jobs = useRecords('archiveJobs');
  const now = useNow();
  const runOperation = useOperation(OPERATION_NAMES[kind], {
    afterReplay: kind === 'year_close',
  });
  const [startedJobId, setStartedJobId] = useState(null);

  async function startJob() {
    setStartedJobId((await runOperation(input)).jobId);
  }

  if (startedJobId && !jobs.some(({id}) => id === startedJobId)) {
    return {job: null, status: 'running', startJob};
  }
  const job = findLatestJob(jobs, {...input, kind});
  return {job, status: job ? getJobStatus(job, now) : 'idle', startJob};
}
