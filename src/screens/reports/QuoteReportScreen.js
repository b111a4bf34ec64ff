import DocumentReport from '~components/reports/DocumentReport';
import {formatDateRange} from '~domain/reports/dateRanges';
import {useQuoteOutcomes} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';

const OUTCOME_LABELS = {won: 'Won', declined: 'Declined', expired: 'Expired'};

const QuoteReportScreen = ({route}) => {
  const {range} = route.params;
  const business = useBusiness();
  const outcomes = useQuoteOutcomes(range);

  return (
    <DocumentReport
      kind="quote"
      title="Quote win rate"
      groups={Object.entries(OUTCOME_LABELS).map(([value, label]) => ({
        value,
        label,
        subtitle: `Sent ${formatDateRange(range, business)}`,
        documents: outcomes[value],
      }))}
    />
  );
};

export default QuoteReportScreen;
