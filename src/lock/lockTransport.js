import once from 'lodash-es/once.js';

import { AppError } from '../errors.js';
import { subscribeToBluetoothState } from './bluetoothState.js';
import { createCloseSignal } from './closeSignal.js';
import { deliverCommand } from './commandDelivery.js';
import { createConnectionPool } from './connectionPool.js';
import { createConnector } from './connector.js';
import { pairLock } from './lockPairing.js';
import { createScanner } from './scanner.js';

/**
 * The app's interface to locks. A `target` is { serial, credential, credentialKey }, and every
 * command connects first if it has to. A lock's refusal is a `result`. A failure is an AppError:
 * after `lockTimeout` or `connectionLost` the lock may have executed the command, and after any
 * other reason it has not.
 */
const createLockTransport = ({ createBleManager }) => {
  // Creating the manager shows the Bluetooth prompt on iOS, so it waits for the first use.
  const getManager = once(createBleManager);
  const scanner = createScanner(getManager);
  const connector = createConnector({ getManager, scanner });
  const pool = createConnectionPool(connector);
  let disconnectSignal = createCloseSignal();

  const sendCommand = (target, command) => {
    const signal = disconnectSignal;
    return deliverCommand(command, () => pool.getConnection(target, signal));
  };

  const sendLatchCommand = async (target, command) => {
    const { result, status, records } = await sendCommand(target, command);
    return { result, status, record: records[0]?.record ?? null };
  };

  const sendMaintenanceCommand = async (target, command) => {
    const { result, status } = await sendCommand(target, command);
    return { result, status };
  };

  const connectToLock = async target => {
    const connection = await pool.getConnection(target, disconnectSignal);
    return { status: connection.getLatestStatus(), challenge: connection.challenge };
  };

  const getStatus = async target => (await sendCommand(target, { type: 'getStatus' })).status;

  const readLogRecords = async (target, { fromSequenceNumber }) => {
    const command = { type: 'readLogRecords', fromSequenceNumber };
    const { records, status } = await sendCommand(target, command);
    return { records, status };
  };

  /** Ends every connection and connection attempt. Commands in progress fail without a retry. */
  const disconnectAll = () => {
    const signal = disconnectSignal;
    disconnectSignal = createCloseSignal();
    pool.forgetConnections();
    signal.close(new AppError('outOfRange'));
    scanner.stopUnusedScan();
  };

  return {
    subscribeToBluetoothState: listener => subscribeToBluetoothState(getManager(), listener),
    scan: scanner.scan,
    pair: (serial, registerLock) =>
      pairLock({ connector, serial, signal: disconnectSignal, registerLock }),
    connectToLock,
    retainConnection: pool.retainConnection,
    closeIdleConnections: pool.closeIdleConnections,
    disconnectAll,
    unlock: (target, { eventId, isOverride = false }) =>
      sendLatchCommand(target, { type: 'unlock', eventId, isOverride }),
    lock: (target, { eventId }) => sendLatchCommand(target, { type: 'lock', eventId }),
    getStatus,
    battery: async target => (await getStatus(target)).battery,
    readLogRecords,
    applyConfig: (target, config) =>
      sendMaintenanceCommand(target, { type: 'applyConfig', config }),
    setClock: (target, { serverTimeMs, authTag }) =>
      sendMaintenanceCommand(target, { type: 'setClock', serverTimeMs, authTag }),
    resetLock: target => sendMaintenanceCommand(target, { type: 'resetLock' }),
  };
};

export { createLockTransport };
