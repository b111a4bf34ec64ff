import {waitFor} from '@testing-library/react-native';
import {selectRecord, selectRecords} from '~redux/selectors/records';
import {
  selectIsFirstPullComplete,
  selectRejectedOps,
  selectSyncQueue,
} from '~redux/selectors/sync';
import {createSession} from '~redux/session/createSession';
import {createRecord, updateRecord} from '~redux/sync/enqueue';
import {
  createTestAdapters,
  createTestDevice,
  detachStorage,
} from './createTestDevice';
import {signInAs} from './server';
import {registerTestCleanup} from './testCleanup';

const EMPTY_CLIENT = {email: '', phone: '', address: '', archived: false};

/**
 * Runs the app's session, store and sync on `device` without screens. Resolves
 * after the first pull. Without `user` it continues the device's last sign-in.
 */
export async function launchSession(device, user) {
  const adapters = createTestAdapters(device);
  if (user) {
    // Retried, because fetch can reuse a connection that `setMode` has just reset.
    await waitFor(() => signInAs(adapters, user));
  }
  let sessionState;
  let isRunning = true;
  const session = createSession(adapters, state => {
    sessionState = state;
  });
  const getState = () => sessionState.account.store.getState();
  const dispatch = action => sessionState.account.store.dispatch(action);

  async function kill() {
    if (isRunning) {
      isRunning = false;
      // A write that has started reaches the storage.
      await new Promise(setImmediate);
      detachStorage(device);
      await session.stop();
      await adapters.backend.close();
    }
  }
  registerTestCleanup(kill);

  await waitFor(() => {
    expect(sessionState.member.id).toBe(user?.id ?? sessionState.user.uid);
    expect(
      selectIsFirstPullComplete(getState(), sessionState.member.role),
    ).toBe(true);
  });

  return {
    adapters,
    device,
    dispatch,
    getState,
    kill,
    getQueue: () => selectSyncQueue(getState()),
    getRecord: (table, id) => selectRecord(getState(), table, id),
    getRecords: table => selectRecords(getState(), table),
    getRejectedOps: () => selectRejectedOps(getState()),
    updateRecord: (...args) => dispatch(updateRecord(...args)),
    createClient: name =>
      dispatch(createRecord('clients', {...EMPTY_CLIENT, name})),
    recordPayment: (invoiceId, amount) =>
      dispatch(
        createRecord('payments', {
          invoiceId,
          amount,
          method: 'cash',
          paidAt: Date.now(),
          note: '',
        }),
      ),
    waitForEmptyQueue: () =>
      waitFor(() => expect(selectSyncQueue(getState())).toEqual([])),
  };
}

export async function launchSessionAs(member) {
  return launchSession(await createTestDevice(), member);
}

export async function relaunchSession(session) {
  await session.kill();
  return launchSession(session.device);
}
