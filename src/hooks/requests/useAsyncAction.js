import {useRef, useState} from 'react';
import {reportError} from '~errors/reportError';
import {showErrorToast} from '~utils/toast';

/**
 * Returns `{run, isPending, error}` for an async `action`. `run` ignores calls
 * while one is pending, and never rejects: a failure goes to `onError`.
 */
export function useAsyncAction(action, {onError = showErrorToast} = {}) {
  const [status, setStatus] = useState({isPending: false, error: null});
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus({isPending: true, error: null});
    try {
      await action(...args);
      setStatus({isPending: false, error: null});
    } catch (error) {
      reportError(error);
      setStatus({isPending: false, error});
      onError?.(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  return {run, ...status};
}
