import {processDueRecords} from '../scheduled/processDueRecords.js';
import {deleteFile} from './fileStorage.js';

function deleteExpiredFile({db}, file) {
  return deleteFile(db, file.id);
}

/** Deletes the files whose optional `expiresAt` has passed. */
export function deleteExpiredFiles(context) {
  return processDueRecords(
    context,
    {table: 'files', dueField: 'expiresAt'},
    deleteExpiredFile,
  );
}
