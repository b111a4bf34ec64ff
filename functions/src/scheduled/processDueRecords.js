import {FieldPath} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {readRecords} from '../firestore/records.js';
import {runIsolated} from './runIsolated.js';

const PAGE_SIZE = 20;

async function* readPages(queries) {
  for (const query of queries) {
    let page = await query.get();
    while (!page.empty) {
      yield page;
      page = await query.startAfter(page.docs.at(-1)).get();
    }
  }
}

/**
 * Calls `processRecord(context, record)` for each record of `table` whose
 * `dueField` has passed, until `context.signal` aborts. A record that fails stays
 * due. An interrupted pass leaves a cursor, from which the next one starts and
 * wraps around, so records that always time out cannot starve later ones.
 */
export async function processDueRecords(
  context,
  {table, dueField},
  processRecord,
) {
  const {db, clock, signal} = context;
  const dueQuery = db
    .collection(table)
    .where(dueField, '<=', clock.now())
    .orderBy(dueField)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const cursorRef = db.doc(`scheduledCursors/${table}.${dueField}`);
  const cursor = (await cursorRef.get()).get('values');
  const queries = cursor
    ? [dueQuery.startAfter(...cursor), dueQuery.endAt(...cursor)]
    : [dueQuery];

  for await (const page of readPages(queries)) {
    if (signal?.aborted) {
      logger.error(`pass over ${table} by ${dueField} timed out`);
      return;
    }
    // Stored first, in case a record of this page terminates the instance.
    const lastSnapshot = page.docs.at(-1);
    await cursorRef.set({
      values: [lastSnapshot.get(dueField), lastSnapshot.id],
    });
    await Promise.all(
      readRecords(page).map(record =>
        runIsolated(`${processRecord.name}(${table}/${record.id})`, () =>
          processRecord(context, record),
        ),
      ),
    );
  }
  await cursorRef.delete();
}
