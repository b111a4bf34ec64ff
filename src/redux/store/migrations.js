import {createMigrate} from 'redux-persist';

export const STORE_VERSION = 1;

/** Version → function from the previous version's state to that version's. */
const MIGRATIONS = {};

export async function migrateState(state) {
  const storedVersion = state?._persist.version;
  if (storedVersion > STORE_VERSION) {
    throw new RangeError(
      `stored version ${storedVersion} is newer than STORE_VERSION ${STORE_VERSION}`,
    );
  }
  return createMigrate(MIGRATIONS)(state, STORE_VERSION);
}
