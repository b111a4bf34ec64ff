import DeleteAccountScreen from '~screens/account/DeleteAccountScreen';
import ThreadScreen from '~screens/chat/ThreadScreen';
import NotificationsScreen from '~screens/notifications/NotificationsScreen';
import PaywallScreen from '~screens/subscription/PaywallScreen';
import RejectedChangesScreen from '~screens/sync/RejectedChangesScreen';
import SignOffScreen from '~screens/workOrders/SignOffScreen';
import WorkOrderScreen from '~screens/workOrders/WorkOrderScreen';
import {Stack} from './navigators';

/** The stack screens of both roles. None of them may show an amount to crew. */
export const SHARED_SCREENS = (
  <>
    <Stack.Screen name="WorkOrder" component={WorkOrderScreen} />
    <Stack.Screen
      name="SignOff"
      component={SignOffScreen}
      // On iOS a stroke to the right would otherwise start the back gesture.
      options={{animation: 'slide_from_bottom', gestureEnabled: false}}
    />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{animation: 'slide_from_bottom'}}
    />
  </>
);
