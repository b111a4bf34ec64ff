import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmContext, ConfirmOutletContext} from '~context/ConfirmContext';
import ConfirmDialog from './ConfirmDialog';

/** Shows the requests of `useConfirm` one at a time. */
const ConfirmProvider = ({children}) => {
  const [[request], setRequests] = useState([]);
  const [answer, setAnswer] = useState(null);
  const [[topOutletId], setOutletIds] = useState([]);

  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setRequests(requests => [...requests, {options, resolve}]),
    );
  }, []);

  const registerOutlet = useCallback(outletId => {
    setOutletIds(ids => [outletId, ...ids]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  const resolveRequest = () => {
    // An unanswered dialog also closes when it moves to another outlet.
    if (answer !== null) {
      request.resolve(answer);
      setAnswer(null);
      setRequests(requests => requests.filter(other => other !== request));
    }
  };

  const dialog = request && (
    <ConfirmDialog
      {...request.options}
      isVisible={answer === null}
      onAnswer={setAnswer}
      onClosed={resolveRequest}
    />
  );

  return (
    <ConfirmContext value={confirm}>
      <ConfirmOutletContext value={{dialog, topOutletId, registerOutlet}}>
        {children}
        {!topOutletId && dialog}
      </ConfirmOutletContext>
    </ConfirmContext>
  );
};

export default ConfirmProvider;
