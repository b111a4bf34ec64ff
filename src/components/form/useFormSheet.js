import {useState} from 'react';
import {useConfirmDiscard} from './useDiscardGuard';

/**
 * The state of a BottomSheet that holds a form and opens on mount. Dismissing it
 * asks first while `isDirty`. Call `closeSheet()` after a save.
 */
export function useFormSheet(isDirty) {
  const confirmDiscard = useConfirmDiscard();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) {
      closeSheet();
    }
  }

  return {sheetProps: {isVisible, onClose: dismissSheet}, closeSheet};
}
