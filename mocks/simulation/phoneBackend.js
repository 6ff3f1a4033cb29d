import { createCallableClient } from '../../src/firebase/callableClient.js';

jest.mock('firebase/functions', () => ({
  httpsCallable: (functions, functionName) => input => functions.sendRequest(functionName, input),
}));

/**
 * The production callable client over `sendRequest(functionName, input)`, with a sign-in that sets
 * `auth.currentUser` to one of `users`.
 */
const createPhoneBackend = ({ auth, users, sendRequest }) => ({
  ...createCallableClient({ auth, functions: { sendRequest } }),
  signIn: async idToken => {
    const { email, name: displayName } = JSON.parse(idToken);
    const user = users.find(candidate => candidate.email === email);
    auth.currentUser = { ...user, uid: user.userId };
    return { userId: user.userId, email, displayName };
  },
  signOut: async () => {
    auth.currentUser = null;
  },
  loadProfile: async ({ displayName }) => ({
    displayName,
    preferences: { isBiometricRequired: false },
  }),
});

export { createPhoneBackend };
