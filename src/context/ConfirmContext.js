import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);
export const ConfirmOutletContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to a boolean after the dialog has closed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
