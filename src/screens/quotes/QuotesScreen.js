import FileText from 'lucide-react-native/icons/file-text';
import DocumentList from '~components/documents/DocumentList';
import {formatMoney} from '~domain/money/format';
import {useAwaitingQuotes} from '~hooks/documents/useAwaitingQuotes';
import {useBusiness} from '~hooks/store/useBusiness';

const EMPTY_PROMPT = {
  icon: FileText,
  title: 'No quotes yet',
  message: 'Price a job and send it. Your client signs it from a link.',
};

const QuotesScreen = () => {
  const business = useBusiness();
  const {totalAmount} = useAwaitingQuotes();

  return (
    <DocumentList
      kind="quote"
      title="Quotes"
      subtitle={`${formatMoney(totalAmount, business)} awaiting reply`}
      emptyPrompt={EMPTY_PROMPT}
    />
  );
};

export default QuotesScreen;
