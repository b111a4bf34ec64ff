import {joinDetails} from '../../domain/text.js';
import {loadBusinessWithMembers} from './loadBusinessWithMembers.js';
import {saveNotification} from './saveNotification.js';

/** Notifies at the first failed attempt; the job stays `failed` between retries. */
export async function handleMailJobChange(
  context,
  {before, after: job, changedAt},
) {
  if (job.status !== 'failed' || before?.status === 'failed') {
    return;
  }
  const {owners} = await loadBusinessWithMembers(context, job.businessId);
  const recordSnapshot = await context.db.doc(job.recordPath).get();
  const [table, id] = job.recordPath.split('/');

  await saveNotification(context, {
    recipients: owners,
    key: `${job.recordPath}/email`,
    changedAt,
    kind: 'email_failed',
    title: joinDetails('Email not delivered', recordSnapshot.get('number')),
    body: `It hasn’t reached ${job.to}. Check the address.`,
    target: {table, id},
  });
}
