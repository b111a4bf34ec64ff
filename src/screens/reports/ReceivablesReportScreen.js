import DocumentReport from '~components/reports/DocumentReport';
import {sumBy} from '~domain/collections';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/useBusiness';
import {useAgingBuckets} from '~hooks/useReports';

const ReceivablesReportScreen = () => {
  const business = useBusiness();
  const buckets = useAgingBuckets();
  const allInvoices = {
    value: 'all',
    label: 'All',
    documents: [...buckets].reverse().flatMap(bucket => bucket.documents),
    amount: sumBy(buckets, bucket => bucket.amount),
  };

  return (
    <DocumentReport
      kind="invoice"
      title="Outstanding today"
      groups={[allInvoices, ...buckets].map(group => ({
        ...group,
        subtitle: joinDetails(group.label, formatMoney(group.amount, business)),
      }))}
    />
  );
};

export default ReceivablesReportScreen;
