import {Readable} from 'node:stream';
import {assignZipPaths} from '../../domain/archive/zipPaths.js';
import {splitIntoChunks} from '../../domain/collections.js';
import {storeInvoicePdf} from '../archive/storeInvoicePdf.js';
import {getFiles, readFileRange} from '../files/fileStorage.js';
import {getFileId} from '../files/mediaUrls.js';
import {requireRecord} from '../firestore/records.js';

// Together these bound the read-ahead, and so the memory of a job.
const BATCH_FILE_COUNT = 25;
const CONCURRENT_BATCH_COUNT = 3;

/** Renders a lost PDF again. A lost pack has no invoice, so it fails the job. */
async function restoreFile(context, item) {
  const snapshot = await context.db.doc(`invoices/${item.id}`).get();
  const invoice = requireRecord(snapshot, context.business.id);
  return storeInvoicePdf(context, invoice, getFileId(item.fileUrl));
}

/** Yields the ZIP entry of each archive item. A file of several chunks is a stream. */
export async function* readItemEntries(context, archiveItems) {
  const {db} = context;
  const batches = Readable.from(
    splitIntoChunks(assignZipPaths(archiveItems), BATCH_FILE_COUNT),
  ).map(
    async items => {
      const fileIds = items.map(item => getFileId(item.fileUrl));
      return {items, files: await getFiles(db, fileIds)};
    },
    {concurrency: CONCURRENT_BATCH_COUNT},
  );

  for await (const {items, files} of batches) {
    for (const [index, item] of items.entries()) {
      const file = files[index] ?? (await restoreFile(context, item));
      const content =
        file.data.length === file.byteLength
          ? file.data
          : Readable.from(readFileRange(db, file), {objectMode: false});
      yield {path: item.path, content};
    }
  }
}
