import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {
  Button,
  EmptyListPrompt,
  Screen,
  ScreenHeader,
} from '~components/common';
import QuoteReview from '~components/quotes/QuoteReview';
import {ScreenBannerContext} from '~context/ScreenBannerContext';
import {useInPersonApproval} from '~hooks/documents/useInPersonApproval';
import SigningStep from './SigningStep';

const ConfirmationStep = ({view, clientEmail, onDone}) => (
  <Screen
    header={
      <ScreenHeader title="Quote approved" subtitle={view.business.name} />
    }
    footer={<Button variant="outline" label="Done" onPress={onDone} />}>
    <EmptyListPrompt
      icon={CircleCheck}
      tone="green"
      title="Thank you"
      message={[
        `You approved ${view.finalRow.value}.`,
        clientEmail && `Your signed copy will go to ${clientEmail}.`,
        'Please hand the phone back.',
      ]
        .filter(Boolean)
        .join(' ')}
    />
  </Screen>
);

/** The client holds the phone, so the sync banner, which links to other records, is hidden. */
const QuoteApprovalScreen = ({navigation, route}) => {
  const {view, clientEmail, approveQuote} = useInPersonApproval(
    route.params.quoteId,
  );
  const [isSigned, setIsSigned] = useState(false);

  const handleSign = values => {
    approveQuote(values);
    setIsSigned(true);
  };

  return (
    <ScreenBannerContext value={null}>
      {isSigned ? (
        <ConfirmationStep
          view={view}
          clientEmail={clientEmail}
          onDone={navigation.goBack}
        />
      ) : (
        <SigningStep
          view={view}
          onSign={handleSign}
          onClose={navigation.goBack}>
          <QuoteReview view={view} />
        </SigningStep>
      )}
    </ScreenBannerContext>
  );
};

export default QuoteApprovalScreen;
