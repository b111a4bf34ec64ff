import {readRecords} from '../firestore/records.js';
import {runIsolated} from './runIsolated.js';

const PAGE_SIZE = 20;

/**
 * Calls `processRecord(context, record)` for each record of `table` whose
 * `dueField` has passed. A record that fails stays due for the next run.
 */
export async function processDueRecords(
  context,
  {table, dueField},
  processRecord,
) {
  const {db, clock} = context;
  const dueQuery = db
    .collection(table)
    .where(dueField, '<=', clock.now())
    .orderBy(dueField)
    .limit(PAGE_SIZE);

  let page = await dueQuery.get();
  while (!page.empty) {
    await Promise.all(
      readRecords(page).map(record =>
        runIsolated(`${processRecord.name}(${table}/${record.id})`, () =>
          processRecord(context, record),
        ),
      ),
    );
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
}
