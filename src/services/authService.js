import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {AppError} from '~errors/AppError';

function throwAuthError(error) {
  throw error.code === 'auth/network-request-failed'
    ? new AppError('needs-connection', error.message)
    : error;
}

export function createAuthService({auth}) {
  return {
    /** Calls `onChange` with `{uid, email}`, or null when signed out. */
    subscribeToUser(onChange) {
      return onAuthStateChanged(auth, user =>
        onChange(user && {uid: user.uid, email: user.email}),
      );
    },

    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwAuthError);
    },

    signOut() {
      return signOut(auth);
    },

    async getIdToken() {
      await auth.authStateReady();
      if (!auth.currentUser) {
        throw new AppError('unauthenticated', 'auth.currentUser is null');
      }
      return auth.currentUser.getIdToken().catch(throwAuthError);
    },
  };
}
