import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

// Android cancels a permission request that is made while another prompt is open.
const promptMutex = new Mutex();

const listIosPermissions = kind => {
  const { BLUETOOTH, CAMERA, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
  return { bluetooth: [BLUETOOTH], camera: [CAMERA], location: [LOCATION_WHEN_IN_USE] }[kind];
};

const listAndroidPermissions = kind => {
  const { ANDROID } = PERMISSIONS;
  // Both are required: an approximate-only grant is too coarse for a geofence.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  // Before Android 12, a Bluetooth scan needs the location permission.
  const bluetooth =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : location;
  return { bluetooth, camera: [ANDROID.CAMERA], location }[kind];
};

const listPermissions = kind =>
  Platform.OS === 'ios' ? listIosPermissions(kind) : listAndroidPermissions(kind);

// Without Bluetooth hardware there is no permission to grant; the lock transport reports that.
const isGranted = (kind, status) =>
  status === RESULTS.GRANTED || (kind === 'bluetooth' && status === RESULTS.UNAVAILABLE);

/** Never prompts. `kind` is 'bluetooth', 'camera' or 'location'. */
const checkPermission = async kind => {
  const statuses = await checkMultiple(listPermissions(kind));
  return Object.values(statuses).every(status => isGranted(kind, status));
};

const requestPermission = async kind => {
  if (await checkPermission(kind)) {
    return true;
  }
  await promptMutex.runExclusive(() => requestMultiple(listPermissions(kind)));
  // On iOS the request reports a granted Bluetooth permission as unavailable while the radio is off.
  return checkPermission(kind);
};

const openAppSettings = () => openSettings('application');

/** iOS has no public link to its Bluetooth page, so the app's own page opens there. */
const openBluetoothSettings = () =>
  Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : openAppSettings();

const systemPermissions = {
  checkPermission,
  requestPermission,
  openAppSettings,
  openBluetoothSettings,
};

export { systemPermissions };
