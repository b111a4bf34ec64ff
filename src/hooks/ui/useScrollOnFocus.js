import {useContext, useImperativeHandle, useRef} from 'react';
import {ScrollContext} from '~context/ScrollContext';

/**
 * react-hook-form calls `focus()` on the first invalid field. For a control
 * without a TextInput, this scrolls to the view that holds the returned ref.
 */
export function useScrollOnFocus(fieldRef) {
  const scrollToView = useContext(ScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(
    fieldRef,
    () => ({focus: () => scrollToView?.(viewRef.current)}),
    [scrollToView],
  );
  return viewRef;
}
