import { setUpNativePlatform } from '../../mocks/nativePlatform.js';

// The library selects its platform by file extension, so its published mock is used instead.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_BLUETOOTH = 'ios.permission.BLUETOOTH';

const mapStatuses = (permissions, getStatus) =>
  Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)]));

/** The user grants `grantedPermissions` at the prompt; `requestStatus` overrides its result. */
const loadPermissions = ({
  os = 'android',
  version = 34,
  grantedPermissions = [],
  requestStatus,
}) => {
  setUpNativePlatform({ os, version });
  const library = require('react-native-permissions');
  const getStatus = permission =>
    library.requestMultiple.mock.calls.length > 0 && grantedPermissions.includes(permission)
      ? 'granted'
      : 'denied';
  library.checkMultiple.mockImplementation(async permissions =>
    mapStatuses(permissions, getStatus),
  );
  library.requestMultiple.mockImplementation(async permissions =>
    mapStatuses(permissions, permission => requestStatus ?? getStatus(permission)),
  );
  return { library, ...require('../../src/native/systemPermissions.js').systemPermissions };
};

test.each([
  [30, [FINE_LOCATION, COARSE_LOCATION]],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('requests the Bluetooth permissions of Android API %i', async (version, expected) => {
  const { library, requestPermission } = loadPermissions({ version });

  await requestPermission('bluetooth');

  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE_LOCATION, COARSE_LOCATION]],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('resolves with true when %s grants %s', async (os, kind, grantedPermissions) => {
  const { requestPermission } = loadPermissions({ os, grantedPermissions });

  await expect(requestPermission(kind)).resolves.toBe(true);
});

test('resolves with false when the permission is blocked', async () => {
  const { requestPermission } = loadPermissions({ requestStatus: 'blocked' });

  await expect(requestPermission('camera')).resolves.toBe(false);
});

test('does not accept approximate location on Android', async () => {
  const { requestPermission } = loadPermissions({ grantedPermissions: [COARSE_LOCATION] });

  await expect(requestPermission('location')).resolves.toBe(false);
});

test('recognizes a Bluetooth grant on iOS while the radio is off', async () => {
  const { requestPermission } = loadPermissions({
    os: 'ios',
    grantedPermissions: [IOS_BLUETOOTH],
    requestStatus: 'unavailable',
  });

  await expect(requestPermission('bluetooth')).resolves.toBe(true);
});

test('does not report absent Bluetooth hardware as a refused permission', async () => {
  const { library, requestPermission } = loadPermissions({ os: 'ios' });
  library.checkMultiple.mockResolvedValue({ [IOS_BLUETOOTH]: 'unavailable' });

  await expect(requestPermission('bluetooth')).resolves.toBe(true);
});

test('opens one prompt at a time', async () => {
  const { library, requestPermission } = loadPermissions({});
  library.requestMultiple.mockReturnValue(new Promise(() => {}));

  requestPermission('camera');
  requestPermission('location');
  await new Promise(setImmediate);

  expect(library.requestMultiple).toHaveBeenCalledTimes(1);
});

test('checks a permission without prompting', async () => {
  const { library, checkPermission } = loadPermissions({});

  await expect(checkPermission('camera')).resolves.toBe(false);
  expect(library.requestMultiple).not.toHaveBeenCalled();
});

test('opens the Bluetooth settings page on Android', async () => {
  await loadPermissions({}).openBluetoothSettings();

  expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test("opens the app's settings page for Bluetooth on iOS", async () => {
  const { library, openBluetoothSettings } = loadPermissions({ os: 'ios' });

  await openBluetoothSettings();

  expect(library.openSettings).toHaveBeenCalledWith('application');
});
