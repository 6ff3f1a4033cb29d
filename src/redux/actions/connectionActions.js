import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { normalizeBattery } from '../../../functions/domain/lockHealth.js';
import { AppError } from '../../errors.js';
import { saveObservation } from '../../storage/observationStorage.js';
import { locksObserved, logQueued } from '../reducers/locksReducer.js';
import { uploadRequested } from '../reducers/syncReducer.js';
import { selectLock } from '../selectors/lockSelectors.js';
import { selectIsServerReachable, selectUserId } from '../selectors/sessionSelectors.js';
import { getCurrentTime } from './clockActions.js';
import { runInBackground } from './errorActions.js';
import { addQueueItems, createQueueItems } from './queueActions.js';
import { callServer } from './serverActions.js';

const MAX_LOCK_CLOCK_ERROR_MS = MINUTE_MS;

// A signed time is valid only on the connection that it was requested for, which idles out at 10 s.
const CLOCK_SIGNING_TIMEOUT_MS = 8000;

/** The lock with `lockId`, and the serial and credential that the transport needs for it. */
const getLockTarget = lockId => (_dispatch, getState) => {
  const lock = selectLock(getState(), lockId);
  const credential = getState().snapshot.credentials[lockId];
  if (!lock || !credential) {
    throw new AppError(lock ? 'accessStale' : 'noPermission');
  }
  return { lock, target: { serial: lock.serial, ...credential } };
};

/**
 * Calls the transport's `methodName` with the lock's current credential. Holding on to an older one
 * across a refresh would make two callers replace each other's connection.
 */
const callLock =
  (lockId, methodName, input) =>
  (dispatch, _getState, { lockTransport }) =>
    lockTransport[methodName](dispatch(getLockTarget(lockId)).target, input);

const recordLockStatus =
  (lockId, status) =>
  (dispatch, _getState, { keyValueStore }) => {
    const isOpen = status.state === 'unlocked';
    const observation = {
      id: lockId,
      state: status.state,
      stateSequenceNumber: status.stateSequenceNumber,
      stateChangedAt: status.stateChangedAt,
      holderUserId: isOpen ? status.userId : null,
      holderName: isOpen ? status.userName : null,
      battery: normalizeBattery(status.battery),
      lastSeenAt: dispatch(getCurrentTime()),
    };
    dispatch(locksObserved([observation]));
    dispatch(runInBackground(() => saveObservation(keyValueStore, observation)));
  };

const queuePayloads = (userId, lock, payloads) => (dispatch, getState) => {
  if (selectUserId(getState()) !== userId || !selectLock(getState(), lock.id)) {
    throw new AppError('noPermission');
  }
  return dispatch(addQueueItems(userId, dispatch(createQueueItems(lock, payloads))));
};

/** Queues every record that the server lacks, whoever caused it. */
const relayLockLog = (userId, lock) => async dispatch => {
  let { status } = await dispatch(callLock(lock.id, 'connectToLock'));
  let fromSequenceNumber = lock.nextLogSequenceNumber;
  while (fromSequenceNumber <= status.lastSequenceNumber) {
    const page = await dispatch(callLock(lock.id, 'readLogRecords', { fromSequenceNumber }));
    const payloads = page.records.map(({ sequenceNumber, record }) => ({
      type: 'record',
      id: `${lock.id}-${sequenceNumber}`,
      record,
    }));
    await dispatch(queuePayloads(userId, lock, payloads));
    status = page.status;
    fromSequenceNumber = page.records.at(-1).sequenceNumber + 1;
    dispatch(logQueued({ lockId: lock.id, nextLogSequenceNumber: fromSequenceNumber }));
  }
};

const correctLockClock = lockId => async dispatch => {
  const { challenge } = await dispatch(callLock(lockId, 'connectToLock'));
  const signedTime = await dispatch(
    callServer('signLockClock', { lockId, challenge }, { timeoutMs: CLOCK_SIGNING_TIMEOUT_MS }),
  );
  await dispatch(callLock(lockId, 'setClock', signedTime));
};

/** Delivers the lock's config, queues its log and battery reading, and corrects its clock. */
const maintainLock = (lockId, status) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const { lock } = dispatch(getLockTarget(lockId));
  const now = dispatch(getCurrentTime());

  if (lock.pendingConfig && status.appliedConfigVersion < lock.configVersion) {
    await dispatch(callLock(lockId, 'applyConfig', lock.pendingConfig));
  }
  try {
    await dispatch(relayLockLog(userId, lock));
    const { battery, stateSequenceNumber } = status;
    const statusReport = { type: 'status', id: `${lockId}-status`, battery, stateSequenceNumber };
    await dispatch(queuePayloads(userId, lock, [{ ...statusReport, at: now }]));
  } finally {
    dispatch(uploadRequested());
  }
  const isClockWrong = Math.abs(status.clockMs - now) > MAX_LOCK_CLOCK_ERROR_MS;
  if (isClockWrong && selectIsServerReachable(getState())) {
    const isCorrected = await dispatch(runInBackground(correctLockClock(lockId)));
    if (!isCorrected) {
      // The function is rarely used, and its cold start alone can outlast the timeout.
      await dispatch(runInBackground(correctLockClock(lockId)));
    }
  }
};

const readLockStatus = lockId => async dispatch => {
  const status = await dispatch(callLock(lockId, 'getStatus'));
  dispatch(recordLockStatus(lockId, status));
  return status;
};

/** Everything that a phone does for a lock in range. `onFound` runs once the state is known. */
const syncLock = (lockId, onFound) => async dispatch => {
  const status = await dispatch(readLockStatus(lockId));
  onFound?.();
  await dispatch(maintainLock(lockId, status));
};

/** A command's response can reveal records made since the last sync, such as closing by hand. */
const syncLockIfBehind = lockId => async (dispatch, getState) => {
  const lock = selectLock(getState(), lockId);
  if (lock && lock.stateSequenceNumber >= lock.nextLogSequenceNumber) {
    await dispatch(syncLock(lockId));
  }
};

export { callLock, getLockTarget, readLockStatus, recordLockStatus, syncLock, syncLockIfBehind };
