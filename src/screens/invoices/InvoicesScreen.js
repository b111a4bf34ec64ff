import Receipt from 'lucide-react-native/icons/receipt';
import DocumentList from '~components/documents/DocumentList';
import {formatMoney} from '~domain/money/format';
import {useReceivables} from '~hooks/reports/useReceivables';
import {useBusiness} from '~hooks/store/useBusiness';

const EMPTY_PROMPT = {
  icon: Receipt,
  title: 'No invoices yet',
  message:
    'Bill a job before you leave the driveway. Reminders go out for you.',
};

const InvoicesScreen = () => {
  const business = useBusiness();
  const {outstandingAmount} = useReceivables();

  return (
    <DocumentList
      kind="invoice"
      title="Invoices"
      subtitle={`${formatMoney(outstandingAmount, business)} outstanding`}
      emptyPrompt={EMPTY_PROMPT}
    />
  );
};

export default InvoicesScreen;
