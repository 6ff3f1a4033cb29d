import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

import { AppError } from '../errors.js';

const REASONS_BY_ERROR_CODE = {
  'auth/network-request-failed': 'serverUnreachable',
  'auth/user-disabled': 'accountDisabled',
};

const mapAuthError = error =>
  new AppError(REASONS_BY_ERROR_CODE[error.code] ?? 'signInRefused', { cause: error });

const createAuthClient = auth => ({
  signIn: async googleIdToken => {
    try {
      const credential = GoogleAuthProvider.credential(googleIdToken);
      const { user } = await signInWithCredential(auth, credential);
      return { userId: user.uid, email: user.email, displayName: user.displayName };
    } catch (error) {
      throw mapAuthError(error);
    }
  },

  signOut: () => signOut(auth),

  subscribeToUserId: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),

  getIdToken: async () => {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError('signInNeeded');
    }
    try {
      return await auth.currentUser.getIdToken();
    } catch (error) {
      throw mapAuthError(error);
    }
  },
});

export { createAuthClient };
