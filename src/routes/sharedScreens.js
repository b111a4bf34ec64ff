import PaywallScreen from '~screens/subscription/PaywallScreen';
import RejectedChangesScreen from '~screens/sync/RejectedChangesScreen';
import {Stack} from './navigators';

/** The stack screens of both roles. None of them may show an amount to crew. */
export const SHARED_SCREENS = (
  <>
    <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{animation: 'slide_from_bottom'}}
    />
  </>
);
