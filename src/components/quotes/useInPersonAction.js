import {useNavigation} from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';

/** Returns the props of the control that opens `quote` for its client to sign. */
export function useInPersonAction(quote) {
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGuard();

  return {
    icon: Signature,
    label: 'Approve in person',
    onPress: () =>
      requireSubscription(() =>
        navigation.navigate('QuoteApproval', {quoteId: quote.id}),
      ),
  };
}
