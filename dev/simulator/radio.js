import { base64 } from '@scure/base';
import isEqual from 'lodash-es/isEqual.js';

import { encodeAdvertisement } from '../../functions/protocol/gatt.js';

/**
 * Carries bytes between phones and simulated locks. `attachPhone(onEvent)` returns
 * { sendRequest, detach }. Requests and events are JSON, and events arrive asynchronously.
 *
 * Requests: connect { deviceId }, setMtu { mtu }, write { frame }, disconnect.
 * Events: connected { challenge }, written, notification { frame }, disconnected.
 * Each has a `type` and the `connectionId` that the phone chose. The event
 * advertisements { advertisements } comes on attaching and after each change.
 */
const createRadio = () => {
  const locksByDeviceId = new Map();
  const changeListeners = new Set();

  const notifyPhones = () => changeListeners.forEach(listener => listener());

  const addLock = lock => {
    locksByDeviceId.set(`device-${locksByDeviceId.size + 1}`, lock);
    lock.subscribe(notifyPhones);
    notifyPhones();
  };

  const listAdvertisements = () =>
    [...locksByDeviceId]
      .filter(([, lock]) => lock.isAdvertising())
      .map(([id, lock]) => ({
        id,
        rssi: lock.getState().rssi,
        ...encodeAdvertisement(lock.getState()),
      }));

  const attachPhone = onEvent => {
    // Both maps are keyed by connectionId. As on a real radio, a connect waits for an advertisement.
    const awaitedLocks = new Map();
    const connections = new Map();
    let sentAdvertisements = null;

    const emitEvent = event => Promise.resolve(event).then(onEvent);

    const connectToLock = (lock, connectionId) => {
      awaitedLocks.delete(connectionId);
      const connection = lock.acceptConnection({
        onFrame: frame =>
          emitEvent({ type: 'notification', connectionId, frame: base64.encode(frame) }),
        onClose: () => {
          connections.delete(connectionId);
          emitEvent({ type: 'disconnected', connectionId });
        },
      });
      connections.set(connectionId, connection);
      emitEvent({ type: 'connected', connectionId, challenge: connection.challenge });
    };

    const handleChange = () => {
      awaitedLocks.forEach((lock, connectionId) => {
        if (lock?.isAdvertising()) {
          connectToLock(lock, connectionId);
        }
      });
      const advertisements = listAdvertisements();
      if (!isEqual(advertisements, sentAdvertisements)) {
        sentAdvertisements = advertisements;
        emitEvent({ type: 'advertisements', advertisements });
      }
    };

    const requestHandlers = {
      connect: ({ connectionId, deviceId }) => {
        awaitedLocks.set(connectionId, locksByDeviceId.get(deviceId));
        handleChange();
      },
      setMtu: ({ connectionId, mtu }) => connections.get(connectionId)?.setMtu(mtu),
      write: ({ connectionId, frame }) => {
        if (connections.has(connectionId)) {
          emitEvent({ type: 'written', connectionId });
          connections.get(connectionId).writeFrame(base64.decode(frame));
        }
      },
      disconnect: ({ connectionId }) => {
        awaitedLocks.delete(connectionId);
        connections.get(connectionId)?.close();
      },
    };

    const detach = () => {
      changeListeners.delete(handleChange);
      connections.forEach(connection => connection.close());
    };

    changeListeners.add(handleChange);
    handleChange();
    return { sendRequest: request => requestHandlers[request.type](request), detach };
  };

  return { addLock, attachPhone };
};

export { createRadio };
