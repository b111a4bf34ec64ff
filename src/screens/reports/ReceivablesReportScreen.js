import DocumentReport from '~components/reports/DocumentReport';
import {formatMoney} from '~domain/money/format';
import {mergeAgingBuckets} from '~domain/reports/aging';
import {joinDetails} from '~domain/text';
import {useAgingBuckets} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';

const ReceivablesReportScreen = () => {
  const business = useBusiness();
  const buckets = useAgingBuckets();
  const [notDueBucket, ...overdueBuckets] = buckets;
  const groups = [
    {value: 'all', label: 'All', ...mergeAgingBuckets(buckets)},
    notDueBucket,
    {value: 'overdue', label: 'Overdue', ...mergeAgingBuckets(overdueBuckets)},
    ...overdueBuckets,
  ];

  return (
    <DocumentReport
      kind="invoice"
      title="Outstanding today"
      groups={groups.map(group => ({
        ...group,
        subtitle: joinDetails(group.label, formatMoney(group.amount, business)),
      }))}
    />
  );
};

export default ReceivablesReportScreen;
