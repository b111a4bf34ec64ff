import {useSelector} from 'react-redux';
import {useMember} from '~hooks/members/useMember';
import {useIsOnline} from '~hooks/requests/useIsOnline';
import {
  selectHasStorageError,
  selectIsFirstPullComplete,
  selectRejectedOps,
} from '~redux/selectors/sync';
import {
  selectFailedUploads,
  selectPendingChangeCount,
} from '~redux/selectors/uploads';
import {useBusiness} from './useBusiness';

export function useSyncStatus() {
  return {
    isOnline: useIsOnline(),
    isSubscriptionInactive: useBusiness()?.subscriptionActive === false,
    pendingOpCount: useSelector(selectPendingChangeCount),
    rejectedOpCount:
      useSelector(selectRejectedOps).length +
      useSelector(selectFailedUploads).length,
    hasStorageError: useSelector(selectHasStorageError),
  };
}

/** False during the first pull, whose partial tables would give wrong totals. */
export function useHasAccountData() {
  const {role} = useMember();
  const business = useBusiness();
  const isFirstPullComplete = useSelector(state =>
    selectIsFirstPullComplete(state, role),
  );
  return business !== null && isFirstPullComplete;
}
