import {getPackId, hasYearEnded} from '../../domain/archive/yearClose.js';
import {getLocalDate} from '../../domain/dates/calendar.js';
import {OperationError} from '../operations/OperationError.js';
import {enqueueJob} from './jobRecords.js';

/** Queues the job that builds the pack of `year`, and returns `{jobId}`. */
export async function closeYear(context, {year}) {
  const {db, clock, business} = context;
  const today = getLocalDate(clock.now(), business.timeZone);
  if (!hasYearEnded(year, today)) {
    throw new OperationError(
      'year-not-ended',
      `year ${year} has not ended on ${today}`,
      {year},
    );
  }

  return db.runTransaction(async transaction => {
    const packRef = db.doc(`archiveItems/${getPackId(business.id, year)}`);
    if ((await transaction.get(packRef)).exists) {
      throw new OperationError('year-closed', `year ${year} has a pack`, {
        year,
      });
    }
    return enqueueJob(context, transaction, {kind: 'year_close', year});
  });
}
