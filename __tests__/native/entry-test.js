/**
 * These conditions select Firebase's React Native builds, as Metro does.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser", "require"]}
 */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { AppRegistry, NativeModules } from 'react-native';
import { EVENT_EMITTER_METHODS } from '../../mocks/nativePlatform.js';
import { keyValueStore } from '../../src/native/keyValueStore.js';

jest.mock('../../settings.json', () => ({
  firebase: { apiKey: '', projectId: '' },
  google: { webClientId: '', iosClientId: '' },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo', () => ({}));
// Firestore's React Native build is an ES module that Jest does not transform.
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({}));

const IDLE_MODULE = { ...EVENT_EMITTER_METHODS, getConstants: () => ({}) };

const getItem = jest.spyOn(keyValueStore, 'getItem');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  Object.assign(NativeModules, {
    BlePlx: { ...IDLE_MODULE, createClient: jest.fn() },
    NotifeeApiModule: {
      ...IDLE_MODULE,
      cancelAllNotifications: async () => null,
      getInitialNotification: async () => null,
    },
    ReactNativeFs: IDLE_MODULE,
    RNCClipboard: IDLE_MODULE,
    RNCGeolocation: { ...IDLE_MODULE, setConfiguration: jest.fn() },
    RNCNetInfo: {
      ...IDLE_MODULE,
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNGoogleSignin: IDLE_MODULE,
    RNKeychainManager: { getAllGenericPasswordServices: async () => [] },
    RNShare: IDLE_MODULE,
  });
  require('../../index.js');
});

afterAll(() => deleteApp(getApp()));

const renderRoot = () => {
  const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'Yardkey');
  const Root = getRoot();
  render(<Root />);
  return screen.findByRole('button', { name: /Google/ });
};

test('a build with empty settings says that sign-in is unavailable', async () => {
  fireEvent.press(await renderRoot());

  expect(await screen.findByText(/sign-in .*available/i)).toBeOnTheScreen();
});

test('launching creates no Bluetooth client, which would prompt on iOS', async () => {
  await renderRoot();

  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});

test('Firebase Auth reads the saved sign-in from the key-value store', async () => {
  await getAuth().authStateReady();

  expect(getItem).toHaveBeenCalledWith(expect.stringMatching(/^firebase:authUser:/));
});
