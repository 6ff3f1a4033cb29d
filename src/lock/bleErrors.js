import { ProtocolError } from '../../functions/protocol/errors.js';
import { AppError } from '../errors.js';

/** Values of react-native-ble-plx's BleErrorCode. Importing that package needs a device. */
const BLE_ERROR_CODES = {
  managerDestroyed: 1,
  operationCancelled: 2,
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  bluetoothInUnknownState: 103,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotConnected: 205,
  mtuChangeFailed: 206,
  serviceNotFound: 302,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationServicesDisabled: 601,
};

const REASONS_BY_ERROR_CODE = {
  [BLE_ERROR_CODES.managerDestroyed]: 'bluetoothFailed',
  [BLE_ERROR_CODES.bluetoothUnsupported]: 'bluetoothUnsupported',
  [BLE_ERROR_CODES.bluetoothUnauthorized]: 'bluetoothDenied',
  [BLE_ERROR_CODES.bluetoothPoweredOff]: 'bluetoothOff',
  [BLE_ERROR_CODES.bluetoothInUnknownState]: 'bluetoothFailed',
  [BLE_ERROR_CODES.serviceNotFound]: 'bluetoothFailed',
  [BLE_ERROR_CODES.characteristicNotFound]: 'bluetoothFailed',
  [BLE_ERROR_CODES.scanStartFailed]: 'bluetoothFailed',
  [BLE_ERROR_CODES.locationServicesDisabled]: 'locationServicesOff',
};

/**
 * Maps a failure that happened before a command was sent. The many codes for a failed, timed out
 * or dropped link all get `defaultReason`.
 */
const mapBleError = (error, defaultReason) => {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof ProtocolError) {
    return new AppError('lockAuthenticationFailed', { cause: error });
  }
  return new AppError(REASONS_BY_ERROR_CODE[error.errorCode] ?? defaultReason, { cause: error });
};

export { BLE_ERROR_CODES, mapBleError };
