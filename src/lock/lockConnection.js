import { Mutex } from 'async-mutex';
import noop from 'lodash-es/noop.js';

import { isLatchCommand } from '../../functions/protocol/messages.js';
import { startSession } from '../../functions/protocol/session.js';
import { exchangeHandshake } from './connector.js';
import { ExchangeError } from './messageChannel.js';

const COMMAND_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 10_000;

// An unlock or lock waits this long behind a stalled exchange, then takes a new connection.
const MAX_LATCH_WAIT_MS = 2_000;

const LATCH_PRIORITY = 1;

/**
 * Authenticates over `channel` and returns a connection that runs one command at a time. When idle
 * it closes, or, while `isRetained()`, asks for the status so that the lock keeps it open.
 */
const openLockConnection = async ({ channel, target, isRetained }) => {
  const { challenge, signal, close } = channel;
  const session = startSession(target, challenge);
  const handshake = await exchangeHandshake(channel, session.handshakeRequest, 'authenticated');
  let latestStatus = session.decryptResponse(handshake.encryptedResponse).status;

  const mutex = new Mutex();
  let pendingLatchCount = 0;
  let idleTimer = null;

  const decryptResponse = message => {
    try {
      const response = session.decryptResponse(message);
      latestStatus = response.status;
      return response;
    } catch (cause) {
      close();
      throw new ExchangeError('delivered', cause);
    }
  };

  const exchangeCommand = async (command, options) => {
    clearTimeout(idleTimer);
    try {
      const message = await channel.exchangeMessage(session.encryptCommand(command), options);
      return message && decryptResponse(message);
    } finally {
      startIdleTimer();
    }
  };

  const sendLatchCommand = async (command, deadline) => {
    const isBehindLatchCommand = pendingLatchCount > 0;
    const stallTimer = isBehindLatchCommand ? null : setTimeout(close, MAX_LATCH_WAIT_MS);
    pendingLatchCount += 1;
    const release = await mutex.acquire(LATCH_PRIORITY);
    clearTimeout(stallTimer);
    try {
      return await exchangeCommand(command, { timeoutMs: deadline - Date.now() });
    } finally {
      pendingLatchCount -= 1;
      release();
    }
  };

  /** Yields to a latch command between two frames, and starts again after it. */
  const sendBackgroundCommand = async command => {
    const options = { timeoutMs: COMMAND_TIMEOUT_MS, shouldAbandon: () => pendingLatchCount > 0 };
    const response = await mutex.runExclusive(() => exchangeCommand(command, options));
    return response ?? sendBackgroundCommand(command);
  };

  const handleIdleTimeout = () => {
    if (isRetained()) {
      // A failure closes the connection, which subscribers see.
      sendBackgroundCommand({ type: 'getStatus' }).catch(noop);
    } else {
      close();
    }
  };

  const startIdleTimer = () => {
    if (!signal.isClosed()) {
      idleTimer = setTimeout(handleIdleTimeout, IDLE_TIMEOUT_MS);
    }
  };

  startIdleTimer();
  signal.subscribe(() => clearTimeout(idleTimer));

  return {
    challenge,
    signal,
    closeAfterQueuedCommands: () => mutex.runExclusive(close),
    getLatestStatus: () => latestStatus,
    /** Throws ExchangeError. `deadline` limits an unlock or lock. */
    sendCommand: (command, deadline) =>
      isLatchCommand(command)
        ? sendLatchCommand(command, deadline)
        : sendBackgroundCommand(command),
  };
};

export { COMMAND_TIMEOUT_MS, openLockConnection };
