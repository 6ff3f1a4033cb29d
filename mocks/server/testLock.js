import { randomUUID } from 'node:crypto';

import { decryptConfig } from '../../functions/protocol/config.js';
import { encryptLogRecord } from '../../functions/protocol/logRecord.js';
import { acceptPairing, generateKeyPair } from '../../functions/protocol/pairing.js';

const SERIAL = 'YK-1001';

/** The record of `item` as another phone relays it, without the attempt. */
const toRelayedItem = ({ lockId, record }) => ({
  type: 'record',
  id: randomUUID(),
  lockId,
  record,
});

/**
 * Pairs a lock that writes whichever records a test asks for. Each `record...` function returns the
 * item for uploadEvents.
 */
const pairTestLock = async ({ clock }, manager) => {
  const keyPair = generateKeyPair();
  const { lockId, ...confirmation } = await manager.callFunction('pairLock', {
    serial: SERIAL,
    lockPublicKey: keyPair.publicKey,
  });
  const lockKey = acceptPairing({ keyPair, serial: SERIAL }, confirmation);
  let lastSequenceNumber = 0;

  const recordEntry = (type, { sequenceNumber = lastSequenceNumber + 1, ...fields } = {}) => {
    lastSequenceNumber = sequenceNumber;
    const entry = { type, sequenceNumber, at: clock.getNow(), battery: 80, ...fields };
    return toRelayedItem({ lockId, record: encryptLogRecord(lockKey, entry) });
  };

  const recordCommand = (action, { userId }, { eventId = randomUUID(), ...fields } = {}) => ({
    ...recordEntry(action, { userId, eventId, ...fields }),
    type: 'attempt',
    id: eventId,
    action,
    outcome: 'confirmed',
    at: clock.getNow(),
  });

  const readPendingConfig = async () => {
    const { pendingConfig } = await manager.readLock(lockId);
    return pendingConfig && decryptConfig(lockKey, pendingConfig);
  };

  return {
    lockId,
    lockKey,
    recordEntry,
    recordUnlock: (user, fields) => recordCommand('unlock', user, fields),
    recordLock: (user, fields) => recordCommand('lock', user, fields),
    buildAttempt: fields => ({
      type: 'attempt',
      id: randomUUID(),
      lockId,
      action: 'unlock',
      at: clock.getNow(),
      ...fields,
    }),
    buildStatus: fields => ({
      type: 'status',
      id: randomUUID(),
      lockId,
      stateSequenceNumber: 0,
      at: clock.getNow(),
      ...fields,
    }),
    readPendingConfig,
    confirmPendingConfig: async () => {
      const { configVersion } = await readPendingConfig();
      await manager.uploadItems(recordEntry('configApplied', { configVersion }));
    },
  };
};

export { pairTestLock, toRelayedItem };
