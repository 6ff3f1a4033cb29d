import chunk from 'lodash-es/chunk.js';
import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';

import { MAX_EVENTS_PER_CALL } from '../../../functions/domain/limits.js';
import { RefusalError } from '../../errors.js';
import { loadPhotoBase64 } from '../../storage/photoStorage.js';
import { loadQueueItems } from '../../storage/queueStorage.js';
import { refreshRequested, serverDataChanged } from '../reducers/syncReducer.js';
import { isOpen, selectLock } from '../selectors/lockSelectors.js';
import { deleteQueueItems, replaceQueueItems } from './queueActions.js';
import { callServer } from './serverActions.js';

const PHOTO_TIMEOUT_MS = 120_000;

/** Turns a failure that no retry can fix into an item result. Rethrows every other failure. */
const toRejection = error => {
  if (!(error instanceof RefusalError) && error.reason !== 'fileMissing') {
    throw error;
  }
  return { status: error.details.isForbidden ? 'refused' : 'invalid', reason: error.reason };
};

const isFinished = ({ item, result }) =>
  // A battery reading is not worth keeping: the next connection takes another.
  item.payload.type === 'status' ||
  (result.status === 'stored' && (item.stage === 'photo' || !item.payload.hasPhoto));

const advanceStage = ({ item, result }) =>
  result.status === 'stored'
    ? { ...item, stage: 'photo' }
    : { ...item, stage: result.status, failureReason: result.reason };

const applyResults = (userId, items, results) => async dispatch => {
  const outcomes = items.map((item, index) => ({ item, result: results[index] }));
  const [finished, unfinished] = partition(outcomes, isFinished);
  const getItems = list => list.map(({ item }) => item);
  dispatch(serverDataChanged());
  await dispatch(deleteQueueItems(userId, getItems(finished)));
  if (unfinished.length > 0) {
    await dispatch(replaceQueueItems(userId, getItems(unfinished), unfinished.map(advanceStage)));
  }
};

/**
 * A snapshot read before the server had a record can be wrong in two ways: it omits a lock that the
 * user holds after losing access, or it lacks the name behind a keypad unlock.
 */
const isSnapshotOutdatedBy = (state, { payload }) => {
  const lock = selectLock(state, payload.lockId);
  const isRefreshUnfinished = state.sync.startedRefreshNumber > state.sync.appliedRefreshNumber;
  const isLockIncomplete = !lock || (isOpen(lock) && lock.holderUserId === null);
  return Boolean(payload.record) && (isRefreshUnfinished || isLockIncomplete);
};

const uploadBatch = (userId, items) => async (dispatch, getState) => {
  const input = { orgId: items[0].orgId, items: items.map(item => item.payload) };
  const results = await dispatch(callServer('uploadEvents', input, { userId })).then(
    response => response.results,
    error => items.map(() => toRejection(error)),
  );
  const storedItems = items.filter((_item, index) => results[index].status === 'stored');
  if (storedItems.some(item => isSnapshotOutdatedBy(getState(), item))) {
    dispatch(refreshRequested());
  }
  await dispatch(applyResults(userId, items, results));
};

const uploadQueuedEvents =
  (batchSize = MAX_EVENTS_PER_CALL) =>
  (dispatch, getState, { keyValueStore, mutexes }) =>
    mutexes.eventUpload.runExclusive(async () => {
      // Read before storage, so that an attempt that ends meanwhile is not sent in its old form.
      const { userId, nextIndex, activeIndexes } = getState().queue;
      const endIndex = Math.min(nextIndex, ...activeIndexes);
      const items = await loadQueueItems(keyValueStore, userId);
      const readyItems = items.filter(item => item.stage === 'event' && item.index < endIndex);
      const batches = Object.values(groupBy(readyItems, 'orgId')).flatMap(organizationItems =>
        chunk(organizationItems, batchSize),
      );
      for (const batch of batches) {
        await dispatch(uploadBatch(userId, batch));
      }
    });

const sendPhoto =
  (userId, { orgId, payload }) =>
  async (dispatch, _getState, { files }) => {
    const jpegBase64 = await loadPhotoBase64(files, payload.id);
    const input = { orgId, eventId: payload.id, jpegBase64 };
    await dispatch(callServer('uploadPhoto', input, { userId, timeoutMs: PHOTO_TIMEOUT_MS }));
    return { status: 'stored', reason: null };
  };

const uploadQueuedPhotos =
  () =>
  (dispatch, getState, { keyValueStore, mutexes }) =>
    mutexes.photoUpload.runExclusive(async () => {
      const { userId } = getState().queue;
      const items = await loadQueueItems(keyValueStore, userId);
      for (const item of items.filter(({ stage }) => stage === 'photo')) {
        const result = await dispatch(sendPhoto(userId, item)).catch(toRejection);
        await dispatch(applyResults(userId, [item], [result]));
      }
    });

const flushQueue = () => async dispatch => {
  await dispatch(uploadQueuedEvents());
  await dispatch(uploadQueuedPhotos());
};

/** Flushes at the user's request, and gives invalid items another try. */
const retryQueue =
  () =>
  async (dispatch, getState, { keyValueStore }) => {
    const { userId } = getState().queue;
    const items = await loadQueueItems(keyValueStore, userId);
    const invalidItems = items.filter(({ stage }) => stage === 'invalid');
    if (invalidItems.length > 0) {
      const retried = invalidItems.map(item => ({ ...item, stage: 'event', failureReason: null }));
      await dispatch(replaceQueueItems(userId, invalidItems, retried));
    }
    await dispatch(flushQueue());
  };

export { flushQueue, retryQueue, uploadQueuedEvents, uploadQueuedPhotos };
