import {useConfirm} from '~context/ConfirmContext';
import {useAsyncAction} from './useAsyncAction';

/**
 * Like `useAsyncAction`, but `run(...args)` first shows the dialog of
 * `getPrompt(...args)`. `isPending` is true only after the user confirms.
 */
export function useConfirmedAction({getPrompt, onConfirm}) {
  const confirm = useConfirm();
  const action = useAsyncAction(onConfirm);

  return {
    ...action,
    async run(...args) {
      if (await confirm(getPrompt(...args))) {
        await action.run(...args);
      }
    },
  };
}
