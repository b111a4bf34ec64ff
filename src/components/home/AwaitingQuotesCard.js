import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {
  EmptyListPrompt,
  ListRow,
  SectionCard,
  StatusBadge,
} from '~components/common';
import {describeDocument} from '~components/documents/describeDocument';
import {joinDetails} from '~domain/text';
import {useAwaitingQuotes} from '~hooks/documents/useAwaitingQuotes';
import {useCreateDocument} from '~hooks/documents/useCreateDocument';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord, useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

const MAX_ROW_COUNT = 3;

const QuoteRow = ({quote}) => {
  const business = useBusiness();
  const today = useToday();
  const client = useRecord('clients', quote.clientId);
  const openDocument = useOpenDocument();
  const {status, amount, detail} = describeDocument({
    kind: 'quote',
    document: quote,
    business,
    today,
  });

  return (
    <ListRow
      title={client?.name}
      subtitle={joinDetails(quote.number, amount, detail)}
      trailing={<StatusBadge status={status} />}
      onPress={() => openDocument('quote', quote.id)}
    />
  );
};

const AwaitingQuotesCard = () => {
  const navigation = useNavigation();
  const createDocument = useCreateDocument();
  const hasQuotes = useRecords('quotes').length > 0;
  const {quotes} = useAwaitingQuotes();

  return (
    <SectionCard
      title="Quotes awaiting reply"
      action={
        quotes.length > 0 && {
          label: 'See all',
          onPress: () => navigation.navigate('Quotes', {filter: 'awaiting'}),
        }
      }>
      {quotes.slice(0, MAX_ROW_COUNT).map(quote => (
        <QuoteRow key={quote.id} quote={quote} />
      ))}
      {quotes.length === 0 && (
        <EmptyListPrompt
          isCompact
          icon={FileText}
          title={hasQuotes ? 'Nothing to follow up' : 'No quotes yet'}
          message={
            hasQuotes
              ? 'Sent quotes wait here for an answer.'
              : 'Clients approve them from a link.'
          }
          action={{
            label: hasQuotes ? 'Create a quote' : 'Create your first quote',
            onPress: () => createDocument('quote'),
          }}
        />
      )}
    </SectionCard>
  );
};

export default AwaitingQuotesCard;
