import {useEffect, useEffectEvent, useState} from 'react';
import {useAsyncAction} from './useAsyncAction';
import {useIsOnline} from './useIsOnline';

/**
 * Returns `{value, reload, isPending, error}`. Calls `fetchValue` on mount, and
 * again at each change of connectivity while `value` is null.
 */
export function useRemoteValue(fetchValue) {
  const isOnline = useIsOnline();
  const [value, setValue] = useState(null);
  const {run: reload, ...status} = useAsyncAction(
    async () => setValue(await fetchValue()),
    {onError: null},
  );

  const loadMissingValue = useEffectEvent(() => {
    if (value === null) {
      reload();
    }
  });
  useEffect(() => loadMissingValue(), [isOnline]);

  return {value, reload, ...status};
}
