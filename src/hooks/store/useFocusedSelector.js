import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useSelector} from 'react-redux';

/**
 * Like `useSelector`, but keeps its last value while the screen is covered, so
 * that a keystroke in an editor does not recompute the lists below it.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const valueRef = useRef();

  valueRef.current = useSelector(state =>
    isFocused || valueRef.current === undefined
      ? selector(state)
      : valueRef.current,
  );
  return valueRef.current;
}
