import { AppError } from '../errors.js';
import { mapBleError } from './bleErrors.js';

const SETTLE_TIMEOUT_MS = 6_000;

// Unknown and Resetting are transient, so they are not reported.
const SETTLED_STATES = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

const REASONS_BY_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

const subscribeToBluetoothState = (manager, listener) => {
  const subscription = manager.onStateChange(nativeState => {
    if (nativeState in SETTLED_STATES) {
      listener(SETTLED_STATES[nativeState]);
    }
  }, true);
  return () => subscription.remove();
};

const createStateError = state => new AppError(REASONS_BY_STATE[state]);

const requireBluetoothOn = async (manager, signal) => {
  const state = await signal
    .waitForCallback(resolve => subscribeToBluetoothState(manager, resolve), SETTLE_TIMEOUT_MS)
    .catch(error => {
      throw mapBleError(error, 'bluetoothFailed');
    });
  if (state !== 'on') {
    throw createStateError(state);
  }
};

export { createStateError, requireBluetoothOn, subscribeToBluetoothState };
