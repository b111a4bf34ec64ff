import {startChat} from '../chat/startChat';
import {pullNotifications} from '../notifications/pullNotifications';
import {startMediaEviction} from '../uploads/startMediaEviction';
import {startUploads} from '../uploads/startUploads';
import {pullAssignedWorkOrders} from './pullAssignedWorkOrders';
import {pullTable} from './pullTable';
import {startReplay} from './startReplay';
import {listPulledTables} from './tables';

function startPull(syncContext, table) {
  return table === 'workOrders' && syncContext.member.role === 'crew'
    ? pullAssignedWorkOrders(syncContext)
    : pullTable(syncContext, table);
}

/** `syncContext` is `{store, adapters, member}`. */
export function startSync(syncContext) {
  const replay = startReplay(syncContext);
  const stopFunctions = [
    replay.stop,
    startUploads(syncContext, replay.getPauseReason),
    startMediaEviction(syncContext),
    ...listPulledTables(syncContext.member.role).map(table =>
      startPull(syncContext, table),
    ),
    startChat(syncContext),
    pullNotifications(syncContext),
  ];

  return {
    waitForReplay: replay.waitForReplay,
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
