import {
  CHALLENGE_UUID,
  REQUEST_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
} from '../../functions/protocol/gatt.js';
import { BLE_ERROR_CODES } from '../../src/lock/bleErrors.js';
import { createObservableState } from '../fakes/observableState.js';
import { createFakeBleConnection } from './fakeBleConnection.js';
import { createBleError } from './fakeBleError.js';
import { createFakeBleScan } from './fakeBleScan.js';
import { INSTANT_LINK_MODEL } from './linkModel.js';

const FAULT_NAMES = [
  'gatt133', // A connect fails with Android's GATT status 133.
  'mtuRefused', // An MTU request fails, which leaves the MTU at 23.
  'staleConnection', // A write finds that the connection has already ended.
  'dropBeforeWrite', // The link fails during a write, and the frame is lost.
  'dropAfterWrite', // The link fails during a write, and the frame has arrived.
  'earlyNotification', // The response arrives before the write resolves.
];

const ERROR_CODES_BY_STATE = {
  Unknown: BLE_ERROR_CODES.bluetoothInUnknownState,
  Unsupported: BLE_ERROR_CODES.bluetoothUnsupported,
  Unauthorized: BLE_ERROR_CODES.bluetoothUnauthorized,
  PoweredOff: BLE_ERROR_CODES.bluetoothPoweredOff,
};

/** The part of react-native-ble-plx's BleManager that the app uses, over a simulated radio. */
const createFakeBleManager = ({ radio, mtu = 185, linkModel = INSTANT_LINK_MODEL }) => {
  const adapter = createObservableState({ state: 'Unknown' });
  const scan = createFakeBleScan(linkModel);
  const connectionsById = new Map();
  const pendingFaults = [];
  const counters = { scanStartCount: 0, connectCount: 0, writeCount: 0, roundTripCount: 0 };
  let hasStateSettled = false;

  const closeConnections = error => connectionsById.forEach(connection => connection.close(error));

  const { sendRequest, detach } = radio.attachPhone(event => {
    if (event.type === 'advertisements') {
      scan.setAdvertisements(event.advertisements);
    } else if (event.type === 'radioLost') {
      scan.setAdvertisements([]);
      closeConnections(createBleError(BLE_ERROR_CODES.deviceDisconnected));
    } else {
      connectionsById.get(event.connectionId)?.receiveEvent(event);
    }
  });

  const getStateError = () => {
    const errorCode = ERROR_CODES_BY_STATE[adapter.getState().state];
    return errorCode ? createBleError(errorCode) : null;
  };

  const setState = state => {
    hasStateSettled = true;
    adapter.setState({ state });
    const stateError = getStateError();
    if (stateError) {
      scan.failScan(stateError);
      closeConnections(stateError);
    }
  };

  /** As on iOS, the first state is Unknown, unless `setState` has been called. */
  const onStateChange = (listener, emitCurrentState) => {
    const unsubscribe = adapter.subscribe(({ state }) => listener(state));
    let isRemoved = false;
    Promise.resolve().then(() => {
      if (emitCurrentState && !isRemoved) {
        listener(adapter.getState().state);
      }
      if (!hasStateSettled) {
        setState('PoweredOn');
      }
    });
    const remove = () => {
      isRemoved = true;
      unsubscribe();
    };
    return { remove };
  };

  /** Makes the next `count` operations of the matching kind misbehave. */
  const injectFault = (name, count = 1) => {
    if (!FAULT_NAMES.includes(name)) {
      throw new TypeError(`Unknown fault "${name}"; expected one of ${FAULT_NAMES.join(', ')}`);
    }
    pendingFaults.push(...Array(count).fill(name));
  };

  const takeFault = name => {
    const index = pendingFaults.indexOf(name);
    if (index !== -1) {
      pendingFaults.splice(index, 1);
    }
    return index !== -1;
  };

  const findConnection = deviceId =>
    [...connectionsById.values()].find(connection => connection.deviceId === deviceId);

  const getConnection = deviceId => {
    const connection = findConnection(deviceId);
    if (!connection) {
      throw createBleError(BLE_ERROR_CODES.deviceNotConnected);
    }
    return connection;
  };

  const getDiscoveredConnection = (deviceId, serviceUuid, uuid, expectedUuid) => {
    const connection = getConnection(deviceId);
    if (!connection.isDiscovered() || serviceUuid !== SERVICE_UUID) {
      throw createBleError(BLE_ERROR_CODES.serviceNotFound);
    }
    if (uuid !== expectedUuid) {
      throw createBleError(BLE_ERROR_CODES.characteristicNotFound);
    }
    return connection;
  };

  const connectToDevice = async (deviceId, { timeout }) => {
    counters.connectCount += 1;
    const stateError = getStateError();
    if (stateError || findConnection(deviceId)) {
      throw stateError ?? createBleError(BLE_ERROR_CODES.deviceAlreadyConnected);
    }
    const connectionId = counters.connectCount;
    const connection = createFakeBleConnection({
      deviceId,
      linkModel,
      takeFault,
      sendRequest: request => sendRequest({ ...request, connectionId }),
    });
    connectionsById.set(connectionId, connection);
    connection.subscribeToClose(() => connectionsById.delete(connectionId));
    return connection.connect(timeout);
  };

  /** As on Android, the error is always null. A stale connection's event never arrives. */
  const onDeviceDisconnected = (deviceId, listener) => {
    const connection = findConnection(deviceId);
    const unsubscribe = connection?.subscribeToClose(({ errorCode }) => {
      if (errorCode !== BLE_ERROR_CODES.deviceNotConnected) {
        listener(null, connection.getDevice());
      }
    });
    return { remove: () => unsubscribe?.() };
  };

  /** Never throws: errors reach only `listener`. */
  const monitorCharacteristicForDevice = (deviceId, serviceUuid, uuid, listener) => {
    try {
      const connection = getDiscoveredConnection(deviceId, serviceUuid, uuid, RESPONSE_UUID);
      return connection.monitorResponses(listener);
    } catch (error) {
      Promise.resolve().then(() => listener(error, null));
      return { remove: () => {} };
    }
  };

  return {
    onStateChange,
    connectToDevice,
    onDeviceDisconnected,
    monitorCharacteristicForDevice,
    startDeviceScan: (_serviceUuids, _options, listener) => {
      counters.scanStartCount += 1;
      return scan.startScan(listener, getStateError());
    },
    stopDeviceScan: async () => scan.stopScan(),
    cancelDeviceConnection: async deviceId => {
      const connection = getConnection(deviceId);
      connection.close(createBleError(BLE_ERROR_CODES.operationCancelled));
      return connection.getDevice();
    },
    requestMTUForDevice: async (deviceId, requestedMtu) => {
      counters.roundTripCount += 1;
      return getConnection(deviceId).requestMtu(Math.min(requestedMtu, mtu));
    },
    discoverAllServicesAndCharacteristicsForDevice: async deviceId =>
      getConnection(deviceId).discoverServices(),
    readCharacteristicForDevice: async (deviceId, serviceUuid, uuid) => {
      counters.roundTripCount += 1;
      return getDiscoveredConnection(deviceId, serviceUuid, uuid, CHALLENGE_UUID).readChallenge();
    },
    writeCharacteristicWithResponseForDevice: async (deviceId, serviceUuid, uuid, value) => {
      counters.writeCount += 1;
      counters.roundTripCount += 1;
      return getDiscoveredConnection(deviceId, serviceUuid, uuid, REQUEST_UUID).writeFrame(value);
    },
    destroy: async () => {
      scan.stopScan();
      closeConnections(createBleError(BLE_ERROR_CODES.managerDestroyed));
      detach();
    },

    // Controls that the real BleManager does not have.
    setState,
    injectFault,
    getCounters: () => ({ ...counters }),
  };
};

export { FAULT_NAMES, createFakeBleManager };
