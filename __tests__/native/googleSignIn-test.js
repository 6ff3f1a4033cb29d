import merge from 'lodash-es/merge.js';
import { createNativeError, setUpNativePlatform } from '../../mocks/nativePlatform.js';

const SETTINGS = {
  firebase: { apiKey: 'test-key', projectId: 'demo-yardkey' },
  google: {
    webClientId: '1-web.apps.googleusercontent.com',
    iosClientId: '1-ios.apps.googleusercontent.com',
  },
};

const loadProvider = ({ os = 'android', settings } = {}) => {
  const nativeModule = {
    getConstants: () => ({
      SIGN_IN_CANCELLED: '12501',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
      PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
    }),
    configure: jest.fn().mockResolvedValue(null),
    playServicesAvailable: jest.fn().mockResolvedValue(true),
    signIn: jest.fn().mockResolvedValue({ idToken: 'google-id-token', user: { id: '7' } }),
    signOut: jest.fn().mockResolvedValue(null),
  };
  setUpNativePlatform({ os, nativeModules: { RNGoogleSignin: nativeModule } });
  const { createGoogleSignInProvider } = require('../../src/native/googleSignIn.js');
  return { nativeModule, provider: createGoogleSignInProvider(merge({}, SETTINGS, settings)) };
};

test.each(['android', 'ios'])('returns the ID token on %s', async os => {
  await expect(loadProvider({ os }).provider.requestIdToken()).resolves.toBe('google-id-token');
});

test('resolves with null when the account chooser is closed', async () => {
  const { nativeModule, provider } = loadProvider();
  nativeModule.signIn.mockRejectedValue(createNativeError('12501', 'Sign in action cancelled'));

  await expect(provider.requestIdToken()).resolves.toBeNull();
});

test('maps absent Play services to playServicesMissing', async () => {
  const { nativeModule, provider } = loadProvider();
  nativeModule.playServicesAvailable.mockRejectedValue(
    createNativeError('PLAY_SERVICES_NOT_AVAILABLE', 'Play services not available'),
  );

  await expect(provider.requestIdToken()).rejects.toMatchObject({ reason: 'playServicesMissing' });
});

test('maps an unregistered signing key to signInUnavailable', async () => {
  const { nativeModule, provider } = loadProvider();
  nativeModule.signIn.mockRejectedValue(createNativeError('10', 'DEVELOPER_ERROR'));

  await expect(provider.requestIdToken()).rejects.toMatchObject({ reason: 'signInUnavailable' });
});

test.each([
  { firebase: { apiKey: '' } },
  { firebase: { projectId: '' } },
  { google: { webClientId: '' } },
  { google: { iosClientId: '' } },
  { google: { iosClientId: 'com.googleusercontent.apps.1-ios' } },
])('refuses sign-in without calling the SDK when the settings have %j', async settings => {
  const { nativeModule, provider } = loadProvider({ os: 'ios', settings });

  await expect(provider.requestIdToken()).rejects.toMatchObject({ reason: 'signInUnavailable' });
  expect(nativeModule.signIn).not.toHaveBeenCalled();
});

test('needs no iOS client id on Android', async () => {
  const { provider } = loadProvider({ settings: { google: { iosClientId: '' } } });

  await expect(provider.requestIdToken()).resolves.toBe('google-id-token');
});

test('signs out of the Google account', async () => {
  const { nativeModule, provider } = loadProvider();

  await provider.signOut();

  expect(nativeModule.signOut).toHaveBeenCalledTimes(1);
});
