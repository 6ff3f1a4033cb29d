import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { keyValueStore } from './keyValueStore.js';

// The SDK throws on an empty apiKey. With this value, which cannot name a real project, an
// unconfigured build reaches the sign-in screen, where the sign-in provider refuses to go on.
const UNSET_VALUE = 'not_set';

const initializeFirebase = ({ apiKey, projectId }) => {
  const app = initializeApp({ apiKey: apiKey || UNSET_VALUE, projectId: projectId || UNSET_VALUE });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(keyValueStore) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
};

export { initializeFirebase };
