import {deleteApp} from 'firebase/app';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createBackend} from '~services/backend';
import {createFirebase} from '~services/firebase';
import {PROJECT_ID} from './addresses';

/**
 * Returns the production backend connected to the emulators at `addresses`,
 * with `close()` to release its connections.
 */
export function createEmulatorBackend({addresses, authPersistence, appName}) {
  const {host, ports} = addresses;
  const firebase = createFirebase({
    options: {projectId: PROJECT_ID, apiKey: 'demo-api-key'},
    authPersistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return {...createBackend(firebase), close: () => deleteApp(firebase.app)};
}
