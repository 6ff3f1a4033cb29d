import { v4 as createUuid } from 'uuid';

import { AppError } from '../../errors.js';
import { savePhoto } from '../../storage/photoStorage.js';
import { logQueued } from '../reducers/locksReducer.js';
import { attemptEnded, attemptStarted } from '../reducers/queueReducer.js';
import { uploadRequested } from '../reducers/syncReducer.js';
import { selectLock } from '../selectors/lockSelectors.js';
import { selectOrgId, selectUserId } from '../selectors/sessionSelectors.js';
import { getCurrentTime } from './clockActions.js';
import { getLockTarget, recordLockStatus } from './connectionActions.js';
import { runInBackground } from './errorActions.js';
import {
  addQueueItems,
  createQueueItems,
  deleteQueueItems,
  replaceQueueItems,
} from './queueActions.js';

// Transport failures after which the lock may have carried out the command.
const UNKNOWN_OUTCOME_REASONS = ['lockTimeout', 'connectionLost'];

const createAttemptItem = (lock, fields) => dispatch => {
  const payload = {
    type: 'attempt',
    id: createUuid(),
    outcome: 'unconfirmed',
    reason: null,
    at: dispatch(getCurrentTime()),
    hasPhoto: false,
    record: null,
    ...fields,
  };
  return dispatch(createQueueItems(lock, [payload]))[0];
};

/** Logs an unlock that the phone refused before any command was sent. */
const recordDenial =
  (lock, { reason, position }) =>
  async (dispatch, getState) => {
    // After a sign-out or a removal during the unlock flow, no organization would accept the event.
    if (!selectOrgId(getState())) {
      return;
    }
    const fields = { action: 'unlock', outcome: 'denied', reason, position };
    const item = dispatch(createAttemptItem(lock, fields));
    await dispatch(runInBackground(addQueueItems(selectUserId(getState()), [item])));
    dispatch(uploadRequested());
  };

const storeAttempt =
  (userId, item, photoPath) =>
  async (dispatch, _getState, { files }) => {
    if (photoPath) {
      await savePhoto(files, item.payload.id, photoPath);
    }
    await dispatch(addQueueItems(userId, [item]));
  };

/** The payload fields that describe the lock's response, or null if there is nothing to log. */
const getResponseOutcome = ({ result, record }) => {
  if (result === 'ok') {
    return { outcome: 'confirmed', record };
  }
  if (result === 'alreadyLocked') {
    return null;
  }
  return { outcome: result === 'shackleOpen' ? 'failed' : 'denied', reason: result };
};

const getFailureOutcome = ({ reason }) =>
  UNKNOWN_OUTCOME_REASONS.includes(reason) ? { outcome: 'failed', reason } : null;

const storeOutcome = (userId, item, outcome) =>
  outcome
    ? replaceQueueItems(userId, [item], [{ ...item, payload: { ...item.payload, ...outcome } }])
    : deleteQueueItems(userId, [item]);

/** An attempt carries its own record, so the log relay can skip that one. */
const markRecordQueued = (lockId, sequenceNumber) => (dispatch, getState) => {
  if (selectLock(getState(), lockId)?.nextLogSequenceNumber === sequenceNumber) {
    dispatch(logQueued({ lockId, nextLogSequenceNumber: sequenceNumber + 1 }));
  }
};

/**
 * Sends `action` ('unlock' or 'lock') and resolves to the lock's response.
 *
 * The attempt and its photo are stored first. If the app stops or the disk fills before the outcome
 * is stored, the attempt uploads as unconfirmed, and the server joins it to the lock's own record.
 */
const sendCommand =
  ({ lockId, action, isOverride = false, position = null, photoPath = null }) =>
  async (dispatch, getState, { lockTransport }) => {
    const userId = selectUserId(getState());
    const { lock, target } = dispatch(getLockTarget(lockId));
    const hasPhoto = photoPath !== null;
    const item = dispatch(createAttemptItem(lock, { action, position, hasPhoto }));
    const eventId = item.payload.id;

    dispatch(attemptStarted(item.index));
    const isStored = await dispatch(runInBackground(storeAttempt(userId, item, photoPath)));
    const settleAttempt = async outcome =>
      isStored && dispatch(runInBackground(storeOutcome(userId, item, outcome)));

    try {
      if (!isStored && action === 'unlock') {
        throw new AppError('storageFull');
      }
      const response = await (action === 'unlock'
        ? lockTransport.unlock(target, { eventId, isOverride })
        : lockTransport.lock(target, { eventId }));
      dispatch(recordLockStatus(lockId, response.status));
      const isSettled = await settleAttempt(getResponseOutcome(response));
      if (isSettled && response.record) {
        dispatch(markRecordQueued(lockId, response.status.stateSequenceNumber));
      }
      return response;
    } catch (error) {
      await settleAttempt(getFailureOutcome(error));
      throw error;
    } finally {
      dispatch(attemptEnded(item.index));
      dispatch(uploadRequested());
    }
  };

export { recordDenial, sendCommand };
