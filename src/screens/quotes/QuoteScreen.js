import QuoteDetail from '~components/quotes/QuoteDetail';
import DocumentScreen from '../documents/DocumentScreen';

const QuoteScreen = ({route}) => (
  <DocumentScreen
    kind="quote"
    documentId={route.params.quoteId}
    renderDetail={quote => <QuoteDetail quote={quote} />}
  />
);

export default QuoteScreen;
