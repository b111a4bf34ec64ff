import Archive from 'lucide-react-native/icons/archive';
import {useMemo} from 'react';
import {EmptyListPrompt, Stack} from '~components/common';
import {groupArchiveItems} from '~domain/archive/listing';
import YearCard from './YearCard';

const EXPANDED_YEAR_COUNT = 2;

const ArchiveTree = ({archiveItems}) => {
  const groups = useMemo(() => groupArchiveItems(archiveItems), [archiveItems]);

  if (groups.length === 0) {
    return (
      <EmptyListPrompt
        icon={Archive}
        title="Nothing archived yet"
        message="When an invoice is paid in full, its PDF is filed here by year and month."
      />
    );
  }
  return (
    <Stack>
      {groups.map((group, index) => (
        <YearCard
          key={group.year}
          group={group}
          isInitiallyExpanded={index < EXPANDED_YEAR_COUNT}
        />
      ))}
    </Stack>
  );
};

export default ArchiveTree;
