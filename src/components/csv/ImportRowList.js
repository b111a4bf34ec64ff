import FileX from 'lucide-react-native/icons/file-x';
import {useState} from 'react';
import {EmptyListPrompt, FilterChips, List, Text} from '~components/common';
import ImportRow from './ImportRow';

const getRowKey = row => String(row.rowNumber);

/** The rows of an import preview, with a chip for each outcome. */
const ImportRowList = ({preview, labels}) => {
  const {newRows, duplicateRows, skippedRows, unusedColumns} = preview;
  const groups = [
    {value: 'new', label: 'New', rows: newRows},
    {value: 'duplicate', label: 'Duplicates', rows: duplicateRows},
    {value: 'skipped', label: 'Skipped', rows: skippedRows},
  ]
    .map(group => ({...group, count: group.rows.length}))
    .filter(group => group.count > 0);
  const [outcome, setOutcome] = useState(groups[0]?.value);
  const hint = {
    new:
      unusedColumns.length > 0 &&
      `Columns left out: ${unusedColumns.join(', ')}`,
    duplicate: 'These won’t be added or changed.',
    skipped: 'You can fix these and import the file again.',
  }[outcome];

  if (groups.length === 0) {
    return (
      <EmptyListPrompt
        icon={FileX}
        title="No rows to import"
        message="This file has column names and nothing below them."
      />
    );
  }
  return (
    <List
      key={outcome}
      toolbar={
        <>
          <FilterChips options={groups} value={outcome} onChange={setOutcome} />
          {hint && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {hint}
            </Text>
          )}
        </>
      }
      data={groups.find(group => group.value === outcome).rows}
      keyExtractor={getRowKey}
      renderItem={({item: row}) => (
        <ImportRow
          row={row}
          labels={labels}
          isDuplicate={outcome === 'duplicate'}
        />
      )}
    />
  );
};

export default ImportRowList;
