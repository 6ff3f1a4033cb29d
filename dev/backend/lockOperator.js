import { v4 as generateUuid } from 'uuid';
import { createLockTransport } from '../../src/lock/lockTransport.js';
import { createFakeBleManager } from '../simulator/fakeBleManager.js';

// A lock accepts one connection at a time, so no transport outlives its callback.
const runWithTransport = async (radio, callback) => {
  const bleManager = createFakeBleManager({ radio });
  const transport = createLockTransport({ createBleManager: () => bleManager });
  try {
    return await callback(transport);
  } finally {
    await transport.disconnectAll();
    await bleManager.destroy();
  }
};

/**
 * Operates simulated locks as `client` (see client.js) without the app: each action takes its
 * credential from the server, uses the production LockTransport and uploads the result.
 */
const createLockOperator = ({ client, orgId, radio, clock }) => {
  const callFunction = (name, input) => client.callFunction(name, { orgId, ...input });

  const uploadItems = async items => {
    const { results } = await callFunction('uploadEvents', { items });
    const failedResult = results.find(result => result.status !== 'stored');
    if (failedResult) {
      throw new Error(`uploadEvents returned ${JSON.stringify(failedResult)}`);
    }
  };

  const uploadAttempt = attempt =>
    uploadItems([
      {
        type: 'attempt',
        id: generateUuid(),
        at: clock.getNow(),
        reason: null,
        position: null,
        hasPhoto: false,
        record: null,
        ...attempt,
      },
    ]);

  const runExchange = async (lockId, exchange) => {
    const { locks, credentials } = await callFunction('getSnapshot');
    const serverLock = locks.find(({ id }) => id === lockId);
    if (!serverLock) {
      throw new Error(`Lock "${lockId}" is not in the snapshot of ${client.account.email}`);
    }
    const target = { serial: serverLock.serial, ...credentials[lockId] };
    return runWithTransport(radio, transport => exchange(transport, target, serverLock));
  };

  const sendCommand = async (action, lockId, options = {}) => {
    const { isOverride = false, position = null, jpegBase64 = null } = options;
    const eventId = generateUuid();
    const { result, record } = await runExchange(lockId, (transport, target) =>
      transport[action](target, { eventId, isOverride }),
    );
    if (result !== 'ok') {
      throw new Error(`The ${action} command of ${client.account.email} returned "${result}"`);
    }
    const hasPhoto = jpegBase64 !== null;
    const outcome = 'confirmed';
    await uploadAttempt({ id: eventId, lockId, action, outcome, position, hasPhoto, record });
    if (hasPhoto) {
      await callFunction('uploadPhoto', { eventId, jpegBase64 });
    }
    return eventId;
  };

  /** Pairs and names the lock, and returns its id. */
  const pairLock = async ({ serial, name, siteId, photoRequired = false }) => {
    const { lockId } = await runWithTransport(radio, transport =>
      transport.pair(serial, lockPublicKey => callFunction('pairLock', { serial, lockPublicKey })),
    );
    await callFunction('saveLock', { lockId, name, siteId, photoRequired });
    return lockId;
  };

  const relayLog = async (transport, target, lockId, fromSequenceNumber) => {
    const { records } = await transport.readLogRecords(target, { fromSequenceNumber });
    if (records.length > 0) {
      await uploadItems(
        records.map(({ record }) => ({ type: 'record', id: generateUuid(), lockId, record })),
      );
      await relayLog(transport, target, lockId, records.at(-1).sequenceNumber + 1);
    }
  };

  /** Delivers the pending config, then uploads the lock's new log records and its status. */
  const syncLock = lockId =>
    runExchange(lockId, async (transport, target, { pendingConfig, nextLogSequenceNumber }) => {
      if (pendingConfig) {
        await transport.applyConfig(target, pendingConfig);
      }
      await relayLog(transport, target, lockId, nextLogSequenceNumber);
      const { battery, stateSequenceNumber } = await transport.getStatus(target);
      const at = clock.getNow();
      await uploadItems([
        { type: 'status', id: generateUuid(), lockId, battery, stateSequenceNumber, at },
      ]);
    });

  return {
    userId: client.userId,
    callFunction,
    uploadAttempt,
    pairLock,
    syncLock,
    unlock: (lockId, options) => sendCommand('unlock', lockId, options),
    lock: (lockId, options) => sendCommand('lock', lockId, options),
  };
};

export { createLockOperator };
