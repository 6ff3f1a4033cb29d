import { OFFLINE_ACCESS_MS } from '../domain/limits.js';
import { hasScheduleEnded } from '../domain/schedule.js';
import { encryptConfig } from '../protocol/config.js';
import { updateLock } from './locks.js';

// A lock's document holds the content of its config, so a snapshot needs no query per lock.

// Keeps a config with 100 codes within the protocol's message size.
const MAX_REVOCATIONS_PER_CONFIG = 1000;

const getLiveCodes = (lock, now) => lock.config.codes.filter(code => !hasScheduleEnded(code, now));

// Every credential that an older revocation stopped has expired by itself.
const getLiveRevocations = (lock, now) =>
  lock.config.revocations.filter(({ revokedAt }) => now < revokedAt + OFFLINE_ACCESS_MS);

/** Writes the next config of `lock` and returns its version. Call it once per transaction. */
const updateLockConfig = (context, lock, changes) => {
  const { addedCodes = [], revokedCodeIds = [], revokedUserIds = [] } = changes;
  const { now } = context;
  const configVersion = lock.configVersion + 1;
  const keptCodes = getLiveCodes(lock, now).filter(code => !revokedCodeIds.includes(code.codeId));
  const revocations = [
    ...getLiveRevocations(lock, now).filter(({ userId }) => !revokedUserIds.includes(userId)),
    ...revokedUserIds.map(userId => ({ userId, configVersion, revokedAt: now })),
  ];
  const config = {
    codes: [...keptCodes, ...addedCodes],
    revocations: revocations.slice(-MAX_REVOCATIONS_PER_CONFIG),
    codeRevocationVersion:
      revokedCodeIds.length > 0 ? configVersion : lock.config.codeRevocationVersion,
  };
  updateLock(context, lock.id, { configVersion, config });
  return configVersion;
};

/** The encrypted config that `lock` has not yet confirmed, or null. */
const encryptPendingConfig = (lock, lockKey, now) => {
  if (lock.appliedConfigVersion >= lock.configVersion) {
    return null;
  }
  return encryptConfig(lockKey, {
    configVersion: lock.configVersion,
    issuedAt: now,
    codes: getLiveCodes(lock, now),
    revocations: getLiveRevocations(lock, now),
  });
};

/** Whether a revoked credential or code may still open `lock`. */
const hasPendingRevocation = (lock, now) =>
  lock.config.codeRevocationVersion > lock.appliedConfigVersion ||
  getLiveRevocations(lock, now).some(
    ({ configVersion }) => configVersion > lock.appliedConfigVersion,
  );

export { encryptPendingConfig, getLiveCodes, hasPendingRevocation, updateLockConfig };
