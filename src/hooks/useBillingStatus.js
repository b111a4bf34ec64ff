import {useEffect, useEffectEvent, useState} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useAsyncAction} from './useAsyncAction';
import {useIsOnline} from './useIsOnline';

/** Returns `{status, error, reload}`. `status` is null until the store answers. */
export function useBillingStatus() {
  const {billing} = useAdapters();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(null);
  const {run: reload, error} = useAsyncAction(
    async () => setStatus(await billing.getStatus()),
    {onError: null},
  );

  const loadMissingStatus = useEffectEvent(() => {
    if (!status) {
      reload();
    }
  });
  useEffect(() => loadMissingStatus(), [isOnline]);

  return {status, error, reload};
}
