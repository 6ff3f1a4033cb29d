/** An error with the fields of react-native-ble-plx's BleError. */
const createBleError = (errorCode, platformCodes) =>
  Object.assign(new Error(`Bluetooth operation failed with errorCode ${errorCode}`), {
    name: 'BleError',
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    ...platformCodes,
  });

export { createBleError };
