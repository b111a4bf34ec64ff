import Archive from 'lucide-react-native/icons/archive';
import {useMemo} from 'react';
import {EmptyListPrompt, Stack} from '~components/common';
import {groupArchiveItems} from '~domain/archive/listing';
import {listEndedYears} from '~domain/archive/yearClose';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';
import ExportCard from './ExportCard';
import YearCard from './YearCard';

/** An older year starts collapsed once it is closed. */
const EXPANDED_YEAR_COUNT = 2;

const ArchiveTree = ({archiveItems}) => {
  const invoices = useRecords('invoices');
  const payments = useRecords('payments');
  const {timeZone} = useBusiness();
  const today = useToday();
  const groups = useMemo(
    () =>
      groupArchiveItems(
        archiveItems,
        listEndedYears({invoices, payments, today, timeZone}),
      ),
    [archiveItems, invoices, payments, today, timeZone],
  );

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
      {archiveItems.length > 0 && <ExportCard />}
      {groups.map((group, index) => (
        <YearCard
          key={group.year}
          group={group}
          isInitiallyExpanded={index < EXPANDED_YEAR_COUNT || !group.pack}
        />
      ))}
    </Stack>
  );
};

export default ArchiveTree;
