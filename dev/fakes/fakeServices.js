import mapValues from 'lodash-es/mapValues.js';
import pick from 'lodash-es/pick.js';
import { createLockTransport } from '../../src/lock/lockTransport.js';
import { createFakeBleManager } from '../simulator/fakeBleManager.js';
import { waitForever } from './delay.js';

const STORAGE_SERVICE_NAMES = ['keyValueStore', 'keychain', 'files'];
const OTHER_SERVICE_NAMES = [
  'biometrics',
  'clipboard',
  'clock',
  'crashReporter',
  'localNotifications',
  'location',
  'network',
  'share',
  'signInProvider',
  'systemPermissions',
];

const selectBluetoothState = ({ isBluetoothOn, bluetoothPermission }) => {
  if (bluetoothPermission === 'denied') {
    return 'Unauthorized';
  }
  return isBluetoothOn ? 'PoweredOn' : 'PoweredOff';
};

/**
 * The device services of one app process on `device`, with the production LockTransport.
 * After `terminate`, work left over from that process reaches neither storage nor a lock.
 */
const createFakeServices = ({ device, ...bleManagerOptions }) => {
  const bleManager = createFakeBleManager(bleManagerOptions);
  const unsubscribe = device.subscribeToValue(selectBluetoothState, bleManager.setState);
  let isTerminated = false;

  const bindToProcess = service =>
    mapValues(
      service,
      method =>
        (...args) =>
          isTerminated ? waitForever() : method(...args),
    );

  const services = {
    ...mapValues(pick(device, STORAGE_SERVICE_NAMES), bindToProcess),
    ...pick(device, OTHER_SERVICE_NAMES),
    lockTransport: createLockTransport({ createBleManager: () => bleManager }),
  };

  const terminate = async () => {
    isTerminated = true;
    unsubscribe();
    await services.lockTransport.disconnectAll();
    bleManager.setState('PoweredOff');
    await bleManager.destroy();
  };

  return { services, bleManager, terminate };
};

export { createFakeServices };
