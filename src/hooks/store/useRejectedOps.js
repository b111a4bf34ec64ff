import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {AppError} from '~errors/AppError';
import {getErrorMessage} from '~errors/getErrorMessage';
import {rejectedOpRemoved} from '~redux/reducers/outboxSlice';
import {selectRejectedOps} from '~redux/selectors/sync';
import {retryRejectedOp} from '~redux/sync/enqueue';
import {showErrorToast} from '~utils/toast';

export function useRejectedOps() {
  const dispatch = useDispatch();
  return {
    rejectedOps: useSelector(selectRejectedOps),
    retryOp: rejectedOp => dispatch(retryRejectedOp(rejectedOp)),
    discardOp: rejectedOp => dispatch(rejectedOpRemoved({opId: rejectedOp.id})),
  };
}

/** Shows a toast with the reason whenever the server rejects an op. */
export function useRejectedOpToast() {
  const rejectedOps = useSelector(selectRejectedOps);
  const previousCountRef = useRef(rejectedOps.length);

  useEffect(() => {
    if (rejectedOps.length > previousCountRef.current) {
      const {id, error} = rejectedOps.at(-1);
      showErrorToast(
        new AppError(
          'op-rejected',
          `opId ${id} was rejected with code ${error.code}`,
          {reason: getErrorMessage(error)},
        ),
      );
    }
    previousCountRef.current = rejectedOps.length;
  }, [rejectedOps]);
}
