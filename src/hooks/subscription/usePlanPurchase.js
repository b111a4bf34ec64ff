import {useState} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {grantsAccess, hasEnded} from '~domain/subscriptions/status';
import {useMember} from '~hooks/members/useMember';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOperation} from '~hooks/requests/useOperation';

/**
 * `run('subscribe')` and `run('restore')` get a purchase from the store and
 * send it to the server. `pendingAction` names the action in progress.
 */
export function usePlanPurchase() {
  const {billing} = useAdapters();
  const {businessId} = useMember();
  const verifyPurchase = useOperation('verifyPurchase');
  const [attempt, setAttempt] = useState({action: null, state: null});

  /** A store account without a purchase counts as `expired`. */
  async function fetchState(purchase) {
    return purchase ? (await verifyPurchase(purchase)).state : 'expired';
  }

  async function purchasePlan() {
    // After a failed verification the store account already holds the purchase.
    const state = await fetchState((await billing.getStatus()).purchase);
    if (!hasEnded({state})) {
      return state;
    }
    const {outcome, purchase} = await billing.purchase({businessId});
    return purchase ? fetchState(purchase) : outcome;
  }

  async function restorePlan() {
    return fetchState(await billing.restore());
  }

  const {run, isPending, error} = useAsyncAction(
    async action => {
      setAttempt({action, state: null});
      const state = await (action === 'subscribe'
        ? purchasePlan()
        : restorePlan());
      setAttempt({action, state});
    },
    {onError: null},
  );

  return {
    run,
    retry: () => run(attempt.action),
    error,
    // After a success, the action lasts until the updated business arrives.
    pendingAction: isPending || grantsAccess(attempt) ? attempt.action : null,
    isAwaitingApproval: attempt.state === 'pending',
    isPlanMissing: hasEnded(attempt),
  };
}
