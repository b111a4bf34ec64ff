import {createAuthService} from './authService';
import {createOperationService} from './operationService';
import {createRecordService} from './recordService';

/** Returns the `backend` adapter: every call that the app makes to Firebase. */
export function createBackend(firebase) {
  return {
    ...createAuthService(firebase),
    ...createOperationService(firebase),
    ...createRecordService(firebase),
  };
}
