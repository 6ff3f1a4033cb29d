import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import uniqueId from 'lodash-es/uniqueId.js';
import { createBackend } from '../../src/firebase/backend.js';
import { createPushService } from '../../src/firebase/pushService.js';
import { connectToEmulators, EMULATOR_APP_OPTIONS } from '../backend/connectToEmulators.js';
import { createAuthPersistence } from './authPersistence.js';

/** The production `backend` and `push` services of a fake device, on the emulators at `ports`. */
const connectDeviceBackend = (device, ports) => {
  const { keyValueStore, localNotifications } = device;
  const app = initializeApp(EMULATOR_APP_OPTIONS, uniqueId('device-'));
  const firebase = {
    auth: initializeAuth(app, { persistence: createAuthPersistence(keyValueStore) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectToEmulators(firebase, ports);

  // Left to itself, a Firestore listener backs off for up to a minute before it reconnects.
  const unsubscribe = device.subscribeToValue(
    state => state.networkMode === 'online',
    isOnline => (isOnline ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore)),
  );

  return {
    firebase,
    services: {
      backend: createBackend(firebase),
      push: createPushService({ ...firebase, keyValueStore, localNotifications }),
    },
    disconnect: async () => {
      unsubscribe();
      await deleteApp(app);
    },
  };
};

export { connectDeviceBackend };
