import { getNextClosingTime } from '../domain/closingTime.js';
import { MINUTE_MS } from '../domain/limits.js';
import { isInService } from '../domain/lockService.js';
import { Refusal } from '../refusal.js';
import { readQuery, requireDocument } from './documents.js';

const LEFT_OPEN_DELAY_MS = 30 * MINUTE_MS;

const buildPairedLock = ({ now, organization }, { serial, pairingKeyRef }) => ({
  orgId: organization.id,
  serial,
  pairingKeyRef,
  name: null,
  siteId: null,
  formerSites: [],
  photoRequired: false,
  photoRequiredSince: null,
  retiredAt: null,
  resetAt: null,

  state: 'locked',
  stateSequenceNumber: 0,
  stateChangedAt: now,
  holderUserId: null,
  holderName: null,
  handoverCount: 0,
  pendingTransferId: null,
  leftOpenAlertAt: null,
  isLeftOpenAlerted: false,

  lastSeenAt: now,
  battery: null,
  batteryReadAt: 0,
  isLowBatteryAlerted: false,

  nextLogSequenceNumber: 1,
  logProgress: { settledSequenceNumber: 0, unsettledRecords: [] },
  unresolvedOverrides: [],

  configVersion: 0,
  appliedConfigVersion: 0,
  config: { codes: [], revocations: [], codeRevocationVersion: 0 },
});

const getLockName = lock => lock.name ?? lock.serial;

/** The site on which `lock` was at the time `at`. A record can arrive after the lock has moved. */
const getSiteIdAt = (lock, at) =>
  lock.formerSites.find(({ movedAt }) => at < movedAt)?.siteId ?? lock.siteId;

/** When managers are due to be told that `lock` was left open, or null if they are not. */
const getLeftOpenAlertTime = (lock, site) => {
  if (lock.state !== 'unlocked' || lock.isLeftOpenAlerted || !isInService(lock)) {
    return null;
  }
  const closingAt = getNextClosingTime(site, lock.stateChangedAt);
  return closingAt === null ? null : closingAt + LEFT_OPEN_DELAY_MS;
};

/** The locks that still hold this organization's key, retired ones included. */
const queryPairedLocks = ({ organization }) => organization.locks.where('resetAt', '==', null);

const queryUnretiredLocks = ({ organization }) => organization.locks.where('retiredAt', '==', null);

const readHeldLocks = (context, userId) =>
  readQuery(context, queryUnretiredLocks(context).where('holderUserId', '==', userId));

const requireLock = (context, lockId) =>
  requireDocument(context, context.organization.locks.doc(lockId), 'lockNotFound');

const requireLockInService = async (context, lockId) => {
  const lock = await requireLock(context, lockId);
  if (!isInService(lock)) {
    throw new Refusal('lockNotInService');
  }
  return lock;
};

const updateLock = ({ organization, transaction }, lockId, fields) => {
  transaction.update(organization.locks.doc(lockId), fields);
};

export {
  buildPairedLock,
  getLeftOpenAlertTime,
  getLockName,
  getSiteIdAt,
  queryPairedLocks,
  queryUnretiredLocks,
  readHeldLocks,
  requireLock,
  requireLockInService,
  updateLock,
};
