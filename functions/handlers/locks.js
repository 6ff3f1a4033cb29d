import { MAX_LOCKS_PER_ORGANIZATION } from '../domain/limits.js';
import {
  lockRequestSchema,
  pairLockSchema,
  saveLockSchema,
  signLockClockSchema,
} from '../domain/schemas/lockSchemas.js';
import { signClock } from '../protocol/clock.js';
import { ProtocolError } from '../protocol/errors.js';
import { createPairing } from '../protocol/pairing.js';
import { Refusal } from '../refusal.js';
import { clearLockAccess } from '../store/accessLoss.js';
import { countDocuments, deriveId, readDocument } from '../store/documents.js';
import { encryptLockKey, readLockKey } from '../store/lockKeys.js';
import {
  buildPairedLock,
  getLeftOpenAlertTime,
  queryUnretiredLocks,
  requireLock,
  updateLock,
} from '../store/locks.js';
import { requireSite } from '../store/sites.js';

const MAX_FORMER_SITES = 20;

/** Runs a protocol `operation` on bytes from a lock, and refuses if they are malformed. */
const refuseMalformedBytes = operation => {
  try {
    return operation();
  } catch (error) {
    throw error instanceof ProtocolError ? new Refusal('invalidLockKey') : error;
  }
};

const checkLockLimit = async context => {
  if ((await countDocuments(context, queryUnretiredLocks(context))) >= MAX_LOCKS_PER_ORGANIZATION) {
    throw new Refusal('lockLimitReached');
  }
};

/** The id comes from the public key, so an interrupted pairing resumes with the same response. */
const pairLock = async (context, { orgId, serial, lockPublicKey }) => {
  const { organization, transaction } = context;
  const lockId = deriveId(orgId, lockPublicKey);
  const keyRef = organization.lockKeys.doc(lockId);
  const storedPairing = await readDocument(context, keyRef);
  if (storedPairing) {
    return { lockId, ...storedPairing.confirmation };
  }
  await checkLockLimit(context);
  const { lockKey, ...confirmation } = refuseMalformedBytes(() =>
    createPairing({ lockPublicKey, serial }),
  );
  const encryptedLockKey = encryptLockKey(context, lockId, lockKey);
  transaction.create(keyRef, { encryptedLockKey, confirmation });
  transaction.create(
    organization.locks.doc(lockId),
    buildPairedLock(context, { serial, pairingKeyRef: keyRef.path }),
  );
  return { lockId, ...confirmation };
};

const saveLock = async (context, { lockId, name, siteId, photoRequired }) => {
  const { now } = context;
  const lock = await requireLock(context, lockId);
  const site = await requireSite(context, siteId);
  if (lock.resetAt) {
    throw new Refusal('lockNotInService');
  }
  if (lock.retiredAt) {
    await checkLockLimit(context);
  }
  if (lock.siteId !== null && lock.siteId !== siteId) {
    await clearLockAccess(context, lock, 'lockMoved');
    const formerSites = [...lock.formerSites, { siteId: lock.siteId, movedAt: now }];
    updateLock(context, lockId, { formerSites: formerSites.slice(-MAX_FORMER_SITES) });
  }
  const fields = { name, siteId, photoRequired, retiredAt: null };
  updateLock(context, lockId, {
    ...fields,
    photoRequiredSince: photoRequired ? (lock.photoRequiredSince ?? now) : null,
    leftOpenAlertAt: getLeftOpenAlertTime({ ...lock, ...fields }, site),
  });
};

const takeOutOfService = async (context, lock) => {
  await clearLockAccess(context, lock, 'lockRetired');
  updateLock(context, lock.id, { retiredAt: lock.retiredAt ?? context.now, leftOpenAlertAt: null });
};

const retireLock = async (context, { lockId }) => {
  await takeOutOfService(context, await requireLock(context, lockId));
};

/** The key is kept, because phones may still hold records from before the reset. */
const confirmLockReset = async (context, { lockId }) => {
  const lock = await requireLock(context, lockId);
  await takeOutOfService(context, lock);
  updateLock(context, lockId, { resetAt: lock.resetAt ?? context.now });
};

const signLockClock = async (context, { lockId, challenge }) => {
  const lockKey = await readLockKey(context, lockId);
  if (!lockKey) {
    throw new Refusal('lockNotFound');
  }
  const serverTimeMs = context.now;
  const authTag = refuseMalformedBytes(() => signClock(lockKey, { challenge, serverTimeMs }));
  return { serverTimeMs, authTag };
};

const lockCallables = {
  pairLock: {
    handler: pairLock,
    schema: pairLockSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  saveLock: {
    handler: saveLock,
    schema: saveLockSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  retireLock: {
    handler: retireLock,
    schema: lockRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  confirmLockReset: {
    handler: confirmLockReset,
    schema: lockRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  signLockClock: { handler: signLockClock, schema: signLockClockSchema, access: 'member' },
};

export { lockCallables };
