import {useEffect, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {
  lineInputChanged,
  lineInputCleared,
} from '~redux/reducers/lineInputsSlice';

/** Keeps `values` in the device store until they are null or the caller unmounts. */
export function usePersistLineInput({
  documentId,
  lineItemId,
  isDiscount,
  values,
}) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (values) {
      dispatch(lineInputChanged({documentId, lineItemId, isDiscount, values}));
      return () => {
        dispatch(lineInputCleared({documentId}));
      };
    }
  }, [dispatch, documentId, lineItemId, isDiscount, values]);
}

/** Returns the input that a killed app left for `documentId`, read once on mount. */
export function useRestoredLineInput(documentId) {
  const store = useStore();
  const [lineInput] = useState(() => store.getState().lineInputs[documentId]);
  return lineInput;
}
