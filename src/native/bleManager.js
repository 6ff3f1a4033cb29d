import { BleManager } from 'react-native-ble-plx';

/** Shows the Bluetooth prompt on iOS, so call it only when Bluetooth is first needed. */
const createBleManager = () => new BleManager();

export { createBleManager };
