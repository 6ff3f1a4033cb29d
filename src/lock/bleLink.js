import { base64 } from '@scure/base';
import noop from 'lodash-es/noop.js';

import {
  AUTHENTICATION_TIMEOUT_MS,
  CHALLENGE_UUID,
  REQUEST_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
} from '../../functions/protocol/gatt.js';
import { createCloseSignal } from './closeSignal.js';

const PREFERRED_MTU = 185;
const HIGH_CONNECTION_PRIORITY = 1;

/**
 * Opens a GATT connection that carries frames. The link's own `signal` closes when the connection
 * ends for any cause, and closing it ends the connection.
 */
const openBleLink = async ({ manager, deviceId, timeoutMs, parentSignal, onFrame }) => {
  const signal = createCloseSignal();

  const removeOnClose = subscription => signal.subscribe(() => subscription.remove());

  const handleNotification = (bleError, characteristic) => {
    if (bleError) {
      signal.close(bleError);
      return;
    }
    try {
      onFrame(base64.decode(characteristic.value ?? ''));
    } catch (error) {
      signal.close(error);
    }
  };

  const handleDisconnection = bleError =>
    signal.close(bleError ?? new Error('The device disconnected'));

  const setUpGatt = async () => {
    removeOnClose(manager.onDeviceDisconnected(deviceId, handleDisconnection));
    // Not a connect option, because there a refusal fails the connect on Android.
    await manager.requestMTUForDevice(deviceId, PREFERRED_MTU).catch(noop);
    const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    removeOnClose(
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        RESPONSE_UUID,
        handleNotification,
      ),
    );
    // The library does not report when notifications are on. This read is queued behind that step.
    const { value } = await manager.readCharacteristicForDevice(
      deviceId,
      SERVICE_UUID,
      CHALLENGE_UUID,
    );
    return { mtu, challenge: value };
  };

  const writeFrame = frame =>
    manager.writeCharacteristicWithResponseForDevice(
      deviceId,
      SERVICE_UUID,
      REQUEST_UUID,
      base64.encode(frame),
    );

  try {
    const options = { timeout: timeoutMs, connectionPriority: HIGH_CONNECTION_PRIORITY };
    const connected = manager.connectToDevice(deviceId, options);
    // The cancellation rejects if the connection has already ended.
    signal.subscribe(() => manager.cancelDeviceConnection(deviceId).catch(noop));
    const unsubscribeFromParent = parentSignal.subscribe(signal.close);
    signal.subscribe(unsubscribeFromParent);

    await signal.waitFor(connected, timeoutMs);
    const { mtu, challenge } = await signal.waitFor(setUpGatt(), AUTHENTICATION_TIMEOUT_MS);
    return { mtu, challenge, signal, writeFrame };
  } catch (error) {
    signal.close(error);
    throw error;
  }
};

export { openBleLink };
