import clamp from 'lodash-es/clamp.js';

import { decodeCbor, encodeCbor } from '../../functions/protocol/encoding.js';
import { AUTHENTICATION_TIMEOUT_MS } from '../../functions/protocol/gatt.js';
import {
  handshakeRequestCodec,
  handshakeResponseCodec,
} from '../../functions/protocol/messages.js';
import { AppError } from '../errors.js';
import { mapBleError } from './bleErrors.js';
import { openBleLink } from './bleLink.js';
import { requireBluetoothOn } from './bluetoothState.js';
import { ExchangeError, openMessageChannel } from './messageChannel.js';

const SEARCH_TIMEOUT_MS = 6_000;
const MIN_CONNECT_TIMEOUT_MS = 1_000;
const MAX_CONNECT_TIMEOUT_MS = 3_000;
const RETRY_DELAY_MS = 300;

const waitBeforeRetry = signal =>
  signal.waitForCallback(resolve => {
    const timer = setTimeout(resolve, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  });

/** Returns the lock's response to a connection's first message, if it has the `expectedType`. */
const exchangeHandshake = async (channel, request, expectedType) => {
  const message = await channel.exchangeMessage(encodeCbor(handshakeRequestCodec, request), {
    timeoutMs: AUTHENTICATION_TIMEOUT_MS,
  });
  const response = decodeCbor(handshakeResponseCodec, message);
  if (response.type !== expectedType) {
    const isAlreadyPaired = response.type === 'alreadyPaired' && request.type !== 'authenticate';
    throw new AppError(isAlreadyPaired ? 'alreadyPaired' : 'lockAuthenticationFailed');
  }
  return response;
};

const createConnector = ({ getManager, scanner }) => {
  const attemptConnection = async ({ serial, signal, runHandshake }, deadline) => {
    const deviceId = await scanner.findDeviceId(serial, {
      signal,
      timeoutMs: deadline - Date.now(),
    });
    const timeoutMs = clamp(deadline - Date.now(), MIN_CONNECT_TIMEOUT_MS, MAX_CONNECT_TIMEOUT_MS);
    const channel = await openMessageChannel(onFrame =>
      openBleLink({ manager: getManager(), deviceId, timeoutMs, parentSignal: signal, onFrame }),
    );
    try {
      return await runHandshake(channel);
    } catch (error) {
      channel.close();
      throw error instanceof ExchangeError ? error.cause : error;
    }
  };

  /**
   * Finds the lock, connects and returns the result of `runHandshake(channel)`. After a link
   * failure it starts again, so the handshake must be safe to repeat. A lock that is connected to
   * another phone does not advertise, and is found as soon as it is free.
   */
  const connect = async ({ serial, signal, runHandshake }) => {
    await requireBluetoothOn(getManager(), signal);
    const deadline = Date.now() + SEARCH_TIMEOUT_MS;
    while (true) {
      try {
        return await attemptConnection({ serial, signal, runHandshake }, deadline);
      } catch (cause) {
        scanner.forgetDeviceId(serial);
        const error = mapBleError(cause, 'outOfRange');
        if (error.reason !== 'outOfRange' || Date.now() + RETRY_DELAY_MS >= deadline) {
          throw error;
        }
        await waitBeforeRetry(signal);
      }
    }
  };

  return { connect };
};

export { createConnector, exchangeHandshake };
