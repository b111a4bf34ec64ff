import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {createSession} from '~redux/session/createSession';
import {useAdapters} from './AdaptersContext';

const SessionContext = createContext(null);

/** Provides the session, and the member's store while an account is open. */
export const SessionProvider = ({children}) => {
  const adapters = useAdapters();
  const [sessionState, setSessionState] = useState({status: 'starting'});
  const [startCount, setStartCount] = useState(0);

  useEffect(() => {
    const session = createSession(adapters, state =>
      setSessionState({...state, signOut: session.signOut}),
    );
    return () => {
      session.stop();
    };
  }, [adapters, startCount]);

  const value = useMemo(
    () => ({...sessionState, restart: () => setStartCount(count => count + 1)}),
    [sessionState],
  );
  const {account, accountKey} = sessionState;

  return (
    <SessionContext value={value}>
      {account ? (
        <StoreProvider key={accountKey} store={account.store}>
          {children}
        </StoreProvider>
      ) : (
        children
      )}
    </SessionContext>
  );
};

/** Returns the state of `createSession`, with `signOut` and `restart`. */
export function useSession() {
  return useContext(SessionContext);
}
