import {openStore} from '../store/openStore';
import {startSync} from '../sync/startSync';

/** An account is one member's store, with its sync running. */
export async function openAccount(adapters, member) {
  const {store, close: closeStore} = await openStore(adapters, member);
  const sync = startSync({store, adapters, member});

  return {
    store,
    waitForReplay: sync.waitForReplay,
    close() {
      sync.stop();
      return closeStore();
    },
  };
}
