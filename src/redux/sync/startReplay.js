import {AppError} from '~errors/AppError';
import {selectStoredRecord} from '../selectors/records';
import {selectPendingOpCount, selectSyncQueue} from '../selectors/sync';
import {createClockMonitor} from './createClockMonitor';
import {createRetryLoop} from './createRetryLoop';
import {replayGroup} from './replayGroup';

/** Lets consecutive keystrokes merge into one op before it is sent. */
const REPLAY_DELAY_MS = 500;

/** Replays the queue in order whenever the server can accept it. */
export function startReplay(syncContext) {
  const {store, adapters, member} = syncContext;
  const clockMonitor = createClockMonitor(syncContext);
  let isStopped = false;
  let wasPaused = true;

  /** Returns the error code of what pauses the replay, or null. */
  function getPauseReason() {
    if (isStopped) {
      return 'unauthenticated';
    }
    if (!adapters.connectivity.isOnline()) {
      return 'needs-connection';
    }
    const business = selectStoredRecord(
      store.getState(),
      'businesses',
      member.businessId,
    );
    return business?.subscriptionActive ? null : 'subscription-inactive';
  }

  /** Repeats `runStep` until every op that is queued now has left the queue. */
  async function repeatUntilReplayed(runStep) {
    const getQueue = () => selectSyncQueue(store.getState());
    const lastOpId = getQueue().at(-1)?.id;
    while (getQueue().some(syncOp => syncOp.id === lastOpId)) {
      const pauseReason = getPauseReason();
      if (pauseReason) {
        throw new AppError(pauseReason, `replay is paused: ${pauseReason}`);
      }
      await runStep();
    }
  }

  const loop = createRetryLoop(async () => {
    if (!getPauseReason()) {
      await clockMonitor.refreshOffset();
      await repeatUntilReplayed(() => replayGroup(syncContext));
    }
  });

  function scheduleReplay() {
    const isPaused = Boolean(getPauseReason());
    if (!isPaused && wasPaused) {
      loop.reschedule(0);
    } else if (!isPaused && selectPendingOpCount(store.getState()) > 0) {
      loop.schedule(REPLAY_DELAY_MS);
    }
    wasPaused = isPaused;
  }

  const unsubscribeFromStore = store.subscribe(scheduleReplay);
  const unsubscribeFromConnectivity =
    adapters.connectivity.subscribe(scheduleReplay);
  scheduleReplay();

  return {
    getPauseReason,

    /** Rejects at the first failed attempt; the ops stay queued. */
    waitForReplay: () => repeatUntilReplayed(loop.runNow),

    stop() {
      isStopped = true;
      loop.stop();
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
    },
  };
}
