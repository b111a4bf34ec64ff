import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {SECOND_MS} from '~domain/dates/durations';
import {reportError} from '~errors/reportError';
import rootReducer from '../reducers';
import {storageErrorChanged} from '../reducers/deviceSlice';
import {createStorageEngine} from './createStorageEngine';
import {migrateState, STORE_VERSION} from './migrations';
import {getKeyPrefixes} from './storageKeys';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * After a failed read or migration, redux-persist would write the initial state
 * over the stored one. Dropping that REHYDRATE action keeps writes disabled.
 */
function createRehydrationGuard(onError) {
  return () => next => action =>
    action.type === REHYDRATE && action.err
      ? onError(action.err)
      : next(action);
}

/**
 * Resolves to `{store, close}` with the member's stored state, or rejects if it
 * cannot be read. Thunks receive `{adapters, member, flushStore}`.
 */
export function openStore(adapters, member) {
  return new Promise((resolve, reject) => {
    let writeRetryTimer;
    let isClosed = false;

    function handleWriteSettled(error) {
      clearTimeout(writeRetryTimer);
      store.dispatch(storageErrorChanged(Boolean(error)));
      if (error) {
        reportError(error);
        writeRetryTimer = setTimeout(
          () => storage.setItem('root', store.getState()),
          WRITE_RETRY_DELAY_MS,
        );
      }
    }

    async function close() {
      // A write in a second call would restore keys that a sign-out has removed.
      if (isClosed) {
        return;
      }
      isClosed = true;
      persistor.pause();
      await persistor.flush();
      // Repeats a failed write now, and waits for a retry that is in progress.
      await storage.setItem('root', store.getState());
      clearTimeout(writeRetryTimer);
    }

    const storage = createStorageEngine({
      storage: adapters.storage,
      keyPrefixes: getKeyPrefixes(member),
      onWriteSettled: handleWriteSettled,
    });
    const store = configureStore({
      reducer: persistReducer(
        {
          key: 'root',
          storage,
          version: STORE_VERSION,
          migrate: migrateState,
          serialize: false,
          deserialize: false,
          timeout: 0,
        },
        rootReducer,
      ),
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          // Both checks would traverse every record on every action.
          immutableCheck: false,
          serializableCheck: false,
          thunk: {
            extraArgument: {
              adapters,
              member,
              flushStore: () => persistor.flush(),
            },
          },
        }).concat(createRehydrationGuard(reject)),
    });
    const persistor = persistStore(store, null, () => resolve({store, close}));
  });
}
