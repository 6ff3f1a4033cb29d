/**
 * These conditions select the SDK's React Native builds, as Metro does.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser", "require"]}
 */
import { deleteApp, getApp } from 'firebase/app';
import { initializeFirebase } from '../../src/native/firebase.js';
import { keyValueStore } from '../../src/native/keyValueStore.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// Firestore's React Native build is an ES module that Jest does not transform.
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));

afterEach(() => deleteApp(getApp()));

test('starts signed out when the settings are empty', async () => {
  const { auth } = initializeFirebase({ apiKey: '', projectId: '' });

  await auth.authStateReady();

  expect(auth.currentUser).toBeNull();
});

test('reads the saved sign-in from the key-value store', async () => {
  const getItem = jest.spyOn(keyValueStore, 'getItem');
  const { auth } = initializeFirebase({ apiKey: 'test-key', projectId: 'demo-yardkey' });

  await auth.authStateReady();

  expect(getItem).toHaveBeenCalledWith('firebase:authUser:test-key:[DEFAULT]');
});
