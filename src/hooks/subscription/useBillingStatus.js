import {useAdapters} from '~context/AdaptersContext';
import {useRemoteValue} from '~hooks/requests/useRemoteValue';

/** Returns `{status, error, reload}`. `status` is null until the store answers. */
export function useBillingStatus() {
  const {billing} = useAdapters();
  const {
    value: status,
    error,
    reload,
  } = useRemoteValue(() => billing.getStatus());

  return {status, error, reload};
}
