import {useNavigation} from '@react-navigation/native';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';

/** Returns a function that opens the form with its route params, or the paywall. */
export function useOpenWorkOrderForm() {
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGuard();
  return (params = {}) =>
    requireSubscription(() => navigation.push('WorkOrderForm', params));
}

export function useOpenWorkOrder() {
  const navigation = useNavigation();
  return workOrderId => navigation.push('WorkOrder', {workOrderId});
}
