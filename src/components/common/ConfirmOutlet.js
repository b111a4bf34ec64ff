import {useContext, useEffect, useId} from 'react';
import {ConfirmOutletContext} from '~context/ConfirmContext';

/**
 * iOS cannot present sibling modals at once, so every sheet has an outlet and
 * the most recently mounted one renders the dialog.
 */
const ConfirmOutlet = ({isEnabled}) => {
  const outletId = useId();
  const {dialog, topOutletId, registerOutlet} =
    useContext(ConfirmOutletContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return isEnabled && outletId === topOutletId ? dialog : null;
};

export default ConfirmOutlet;
