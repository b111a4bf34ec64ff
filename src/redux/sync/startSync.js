import {pullTable} from './pullTable';
import {startReplay} from './startReplay';
import {listPulledTables} from './tables';

/** `syncContext` is `{store, adapters, member}`. */
export function startSync(syncContext) {
  const replay = startReplay(syncContext);
  const stopFunctions = [
    replay.stop,
    ...listPulledTables(syncContext.member.role).map(table =>
      pullTable(syncContext, table),
    ),
  ];

  return {
    waitForReplay: replay.waitForReplay,
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
