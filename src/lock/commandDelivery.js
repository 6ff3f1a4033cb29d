import { TimeoutError } from 'p-timeout';

import { AppError } from '../errors.js';
import { COMMAND_TIMEOUT_MS } from './lockConnection.js';
import { ExchangeError } from './messageChannel.js';

const mapExchangeError = error => {
  if (!(error instanceof ExchangeError)) {
    return error;
  }
  const { delivery, cause } = error;
  if (delivery === 'unsent') {
    return new AppError('outOfRange', { cause });
  }
  return new AppError(cause instanceof TimeoutError ? 'lockTimeout' : 'connectionLost', { cause });
};

const getStateSequenceNumber = connection => connection.getLatestStatus().stateSequenceNumber;

/** Returns a new connection if the lock has certainly not executed the command, or else null. */
const reconnectForResend = async ({ delivery }, failedConnection, getConnection) => {
  if (delivery === 'unsent') {
    return getConnection();
  }
  if (delivery === 'delivered') {
    return null;
  }
  // The write was never acknowledged. An unchanged state shows that it moved nothing.
  try {
    const connection = await getConnection();
    const isStateUnchanged =
      getStateSequenceNumber(connection) === getStateSequenceNumber(failedConnection);
    return isStateUnchanged ? connection : null;
  } catch {
    return null;
  }
};

const sendWithOneRetry = async (command, getConnection) => {
  const connection = await getConnection();
  const deadline = Date.now() + COMMAND_TIMEOUT_MS;
  try {
    return await connection.sendCommand(command, deadline);
  } catch (error) {
    if (!(error instanceof ExchangeError) || Date.now() >= deadline) {
      throw error;
    }
    const newConnection = await reconnectForResend(error, connection, getConnection);
    if (!newConnection || Date.now() >= deadline) {
      throw error;
    }
    return newConnection.sendCommand(command, deadline);
  }
};

/** Sends `command`, on a second connection if the first ends before the lock has it. */
const deliverCommand = (command, getConnection) =>
  sendWithOneRetry(command, getConnection).catch(error => {
    throw mapExchangeError(error);
  });

export { deliverCommand };
