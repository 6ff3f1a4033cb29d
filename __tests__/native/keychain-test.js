import { createNativeError, setUpNativePlatform } from '../../mocks/nativePlatform.js';

let items;
let keychain;
let nativeModule;

beforeEach(() => {
  items = new Map();
  nativeModule = {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      items.set(service, { service, username, password, storage: 'keychain' });
      return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
    getAllGenericPasswordServices: async () => [...items.keys()],
  };
  setUpNativePlatform({ os: 'ios', nativeModules: { RNKeychainManager: nativeModule } });
  ({ keychain } = require('../../src/native/keychain.js'));
});

test('returns a stored secret', async () => {
  await keychain.setSecret('gate', 'secret');

  await expect(keychain.getSecret('gate')).resolves.toBe('secret');
});

test('returns null for a deleted secret', async () => {
  await keychain.setSecret('gate', 'secret');
  await keychain.deleteSecret('gate');

  await expect(keychain.getSecret('gate')).resolves.toBeNull();
});

test('returns null for an unreadable secret', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError('E_STORAGE_ACCESS_ERROR', 'Could not decrypt data'),
  );

  await expect(keychain.getSecret('gate')).resolves.toBeNull();
});

test('keeps secrets out of backups', async () => {
  await keychain.setSecret('gate', 'secret');

  const [options] = nativeModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the write resolves with false', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.setSecret('gate', 'secret')).rejects.toThrow('did not store');
});

test("omits other libraries' items from the list", async () => {
  items.set('auth', { service: 'auth', username: 'OAuth', password: 'google-session' });
  await keychain.setSecret('gate', 'secret');

  await expect(keychain.listSecretNames()).resolves.toEqual(['gate']);
});
