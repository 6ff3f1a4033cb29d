import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { MIN_MTU } from '../../functions/protocol/gatt.js';
import { BLE_ERROR_CODES } from '../../src/lock/bleErrors.js';
import { createCloseSignal } from '../../src/lock/closeSignal.js';
import { waitForDelay } from '../fakes/delay.js';
import { createBleError } from './fakeBleError.js';

const GATT_ERROR_STATUS = 133;
const LINK_TIMEOUT_STATUS = 8;
const PEER_CLOSED_STATUS = 19;

const createDisconnectError = attErrorCode =>
  createBleError(BLE_ERROR_CODES.deviceDisconnected, { attErrorCode });

/** One connection of the fake BleManager, from the connect request to the disconnection. */
const createFakeBleConnection = ({ deviceId, linkModel, sendRequest, takeFault }) => {
  const signal = createCloseSignal();
  const incomingQueue = new Mutex();
  const monitorListeners = new Set();
  let resolveReply = null;
  let challenge = null;
  let mtu = MIN_MTU;
  let isDiscovered = false;

  signal.subscribe(error => {
    sendRequest({ type: 'disconnect' });
    monitorListeners.forEach(listener => listener(error, null));
    monitorListeners.clear();
  });

  const getDevice = () => ({ id: deviceId, mtu, localName: null, manufacturerData: null });

  const waitForLink = delayMs => signal.waitFor(waitForDelay(delayMs));

  const waitForRoundTrip = () => waitForLink(2 * linkModel.connectionIntervalMs);

  const requestReply = request =>
    signal.waitFor(
      new Promise(resolve => {
        resolveReply = resolve;
        sendRequest(request);
      }),
    );

  const failConnection = error => {
    signal.close(error);
    throw error;
  };

  const eventHandlers = {
    connected: event => resolveReply(event),
    written: event => resolveReply(event),
    notification: ({ frame }) =>
      monitorListeners.forEach(listener => listener(null, { value: frame })),
    disconnected: () => signal.close(createDisconnectError(PEER_CLOSED_STATUS)),
  };

  /** Packets from the lock arrive in order, one per connection interval. */
  const receiveEvent = event =>
    incomingQueue.runExclusive(async () => {
      await waitForDelay(signal.isClosed() ? 0 : linkModel.connectionIntervalMs);
      eventHandlers[event.type](event);
    });

  const establishLink = async () => {
    await waitForLink(linkModel.connectMs);
    if (takeFault('gatt133')) {
      const platformCodes = { androidErrorCode: GATT_ERROR_STATUS };
      failConnection(createBleError(BLE_ERROR_CODES.deviceDisconnected, platformCodes));
    }
    ({ challenge } = await requestReply({ type: 'connect', deviceId }));
    return getDevice();
  };

  const connect = (timeoutMs = Infinity) =>
    pTimeout(establishLink(), {
      milliseconds: timeoutMs,
      fallback: () => failConnection(createBleError(BLE_ERROR_CODES.operationCancelled)),
    });

  const requestMtu = async negotiatedMtu => {
    await waitForRoundTrip();
    if (takeFault('mtuRefused')) {
      throw createBleError(BLE_ERROR_CODES.mtuChangeFailed);
    }
    mtu = negotiatedMtu;
    sendRequest({ type: 'setMtu', mtu });
    return getDevice();
  };

  const discoverServices = async () => {
    await waitForLink(linkModel.discoveryMs);
    isDiscovered = true;
    return getDevice();
  };

  const readChallenge = async () => {
    await waitForRoundTrip();
    return { value: challenge };
  };

  const writeFrame = async frame => {
    if (takeFault('staleConnection')) {
      // The disconnection happened earlier, and its events have not reached JavaScript.
      monitorListeners.clear();
      failConnection(createBleError(BLE_ERROR_CODES.deviceNotConnected));
    }
    await waitForLink(linkModel.connectionIntervalMs);
    if (takeFault('dropBeforeWrite')) {
      failConnection(createDisconnectError(LINK_TIMEOUT_STATUS));
    }
    if (takeFault('dropAfterWrite')) {
      sendRequest({ type: 'write', frame });
      failConnection(createDisconnectError(LINK_TIMEOUT_STATUS));
    }
    await requestReply({ type: 'write', frame });
    if (takeFault('earlyNotification')) {
      await incomingQueue.waitForUnlock();
    }
    return { value: frame };
  };

  const monitorResponses = listener => {
    monitorListeners.add(listener);
    const remove = () => {
      if (monitorListeners.delete(listener)) {
        listener(createBleError(BLE_ERROR_CODES.operationCancelled), null);
      }
    };
    return { remove };
  };

  return {
    deviceId,
    close: signal.close,
    subscribeToClose: signal.subscribe,
    isDiscovered: () => isDiscovered,
    getDevice,
    receiveEvent,
    connect,
    requestMtu,
    discoverServices,
    readChallenge,
    writeFrame,
    monitorResponses,
  };
};

export { createFakeBleConnection };
