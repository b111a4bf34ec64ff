import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useRef} from 'react';
import {useBusiness} from '~hooks/store/useBusiness';

// Route params must be serializable, so the interrupted action is held here.
const InterruptedActionContext = createContext(null);

export const SubscriptionGuardProvider = ({children}) => {
  const interruptedActionRef = useRef(null);

  return (
    <InterruptedActionContext value={interruptedActionRef}>
      {children}
    </InterruptedActionContext>
  );
};

/**
 * Returns `requireSubscription(action)`, which calls `action` at once, or opens
 * the paywall and calls it after a purchase.
 */
export function useSubscriptionGuard() {
  const interruptedActionRef = useContext(InterruptedActionContext);
  const navigation = useNavigation();
  const {subscriptionActive} = useBusiness();

  return function requireSubscription(action) {
    if (subscriptionActive) {
      action();
    } else {
      interruptedActionRef.current = action;
      navigation.navigate('Paywall', {hasInterruptedAction: true});
    }
  };
}

/** Returns the function with which the paywall calls the interrupted action. */
export function useResumeInterruptedAction() {
  const interruptedActionRef = useContext(InterruptedActionContext);
  return () => interruptedActionRef.current();
}
