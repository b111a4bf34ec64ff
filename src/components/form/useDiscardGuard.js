import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '~components/common';

/** Returns a function that resolves to true if the user agrees to discard. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty`. Call the returned
 * `allowLeaving()` after a save, before navigating away.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
