import {createSafeFileName} from '../../domain/archive/fileName.js';
import {EXPORT_TTL_MS} from '../../domain/archive/jobs.js';
import {getLocalDate} from '../../domain/dates/calendar.js';
import {getFileRef} from '../files/fileStorage.js';
import {updateRecord} from '../firestore/records.js';
import {createPublicToken} from '../pages/publicTokens.js';
import {getJobFileId, getJobRef} from './jobRecords.js';

/** An export holds every archive item. Its link and its file expire together. */
export function planExport({db, clock, business}, job, items) {
  const today = getLocalDate(clock.now(), business.timeZone);
  return {
    fileName: createSafeFileName(business.name, 'zip', ` archive ${today}`),
    generatedEntries: [],
    items,
    publishZip(transaction, fileFields) {
      const expiresAt = clock.now() + EXPORT_TTL_MS;
      transaction.update(getFileRef(db, getJobFileId(job.id)), {expiresAt});
      updateRecord(transaction, getJobRef(db, job.id), {
        ...fileFields,
        publicToken: createPublicToken(),
        expiresAt,
      });
    },
  };
}
