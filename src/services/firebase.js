import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

/** `appName` separates several instances in one process. */
export function createFirebase({options, authPersistence, appName}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence: authPersistence}),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
