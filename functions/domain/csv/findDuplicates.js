/**
 * Splits `rows` into `{newRows, duplicateRows}`. A row's `keys` and each of
 * `storedKeys` come from a format's `getKeys`.
 *
 * A row is a duplicate if it equals a stored record, is similar to one, or
 * equals an earlier row, whose number becomes its `originalRowNumber`.
 */
export function findDuplicates(rows, storedKeys) {
  const rowKeys = new Set(rows.map(row => row.keys.key));
  const equalKeys = new Set(storedKeys.map(({key}) => key));
  // A record that equals a row matches no other row. Otherwise a resumed import
  // would skip the rows that are similar to those it has written.
  const similarKeys = new Set(
    storedKeys.flatMap(({key, similarityKeys}) =>
      rowKeys.has(key) ? [] : similarityKeys,
    ),
  );
  const newRowsByKey = new Map();
  const duplicateRows = [];

  for (const row of rows) {
    const {key, similarityKeys} = row.keys;
    const originalRowNumber = newRowsByKey.get(key)?.rowNumber;
    if (originalRowNumber) {
      duplicateRows.push({...row, originalRowNumber});
    } else if (
      equalKeys.has(key) ||
      similarityKeys.some(value => similarKeys.has(value))
    ) {
      duplicateRows.push(row);
    } else {
      newRowsByKey.set(key, row);
    }
  }
  return {newRows: [...newRowsByKey.values()], duplicateRows};
}
