import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '~components/common';

/** Returns a function that resolves to true if the user agrees to discard. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return dialogTexts =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      ...dialogTexts,
    });
}

/**
 * Asks before the screen is removed while `isDirty`. Call the returned
 * `allowLeaving()` after a save, before navigating away. `dialogTexts` replace
 * the question's wording.
 */
export function useDiscardGuard(isDirty, dialogTexts) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard(dialogTexts))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
