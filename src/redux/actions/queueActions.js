import { getPhotoUri, removePhoto, removePhotosExcept } from '../../storage/photoStorage.js';
import {
  listQueuedIds,
  loadQueueItems,
  removeQueueItems,
  saveQueueItems,
} from '../../storage/queueStorage.js';
import { indexesReserved, queueChanged } from '../reducers/queueReducer.js';
import { selectOrgId, selectUserId } from '../selectors/sessionSelectors.js';

/*
 * A queue item is { index, orgId, siteId, lockName, stage, failureReason, payload }, where
 * `payload` is what `uploadEvents` takes. Its stages:
 *
 *   event    the payload has not been acknowledged
 *   photo    only its photo remains to be uploaded
 *   refused  the server denied it
 *   invalid  the server could not read it
 */

const isWaiting = item => item.stage === 'event' || item.stage === 'photo';

const isRejected = item => !isWaiting(item);

const isAttempt = item => item.payload.type === 'attempt';

/** The badge counts the user's own attempts, not the records that the phone relays. */
const countAttempts = items => ({
  waitingCount: items.filter(isAttempt).filter(isWaiting).length,
  rejectedCount: items.filter(isAttempt).filter(isRejected).length,
});

const recountItems = (userId, itemsBefore, itemsAfter) =>
  queueChanged({ userId, before: countAttempts(itemsBefore), after: countAttempts(itemsAfter) });

const loadQueueSummary =
  userId =>
  async (_dispatch, _getState, { keyValueStore }) => {
    const items = await loadQueueItems(keyValueStore, userId);
    return { ...countAttempts(items), nextIndex: (items.at(-1)?.index ?? -1) + 1 };
  };

/** The current user's items for display, oldest first. */
const listQueueItems =
  () =>
  async (_dispatch, getState, { files, keyValueStore }) => {
    const items = await loadQueueItems(keyValueStore, selectUserId(getState()));
    return items.map(item => ({
      ...item,
      photoUri: item.payload.hasPhoto ? getPhotoUri(files, item.payload.id) : null,
    }));
  };

/** Wraps `payloads` about `lock` as the next items of the queue, without storing them. */
const createQueueItems = (lock, payloads) => (dispatch, getState) => {
  const firstIndex = getState().queue.nextIndex;
  dispatch(indexesReserved(payloads.length));
  return payloads.map((payload, offset) => ({
    index: firstIndex + offset,
    orgId: selectOrgId(getState()),
    siteId: lock.siteId,
    lockName: lock.name ?? lock.serial,
    stage: 'event',
    failureReason: null,
    payload: { ...payload, lockId: lock.id },
  }));
};

const replaceQueueItems =
  (userId, itemsBefore, itemsAfter) =>
  async (dispatch, _getState, { keyValueStore }) => {
    await saveQueueItems(keyValueStore, userId, itemsAfter);
    dispatch(recountItems(userId, itemsBefore, itemsAfter));
  };

const addQueueItems = (userId, items) => replaceQueueItems(userId, [], items);

const deleteQueueItems =
  (userId, items) =>
  async (dispatch, _getState, { files, keyValueStore }) => {
    await removeQueueItems(keyValueStore, userId, items);
    dispatch(recountItems(userId, items, []));
    const itemsWithPhoto = items.filter(({ payload }) => payload.hasPhoto);
    await Promise.all(itemsWithPhoto.map(({ payload }) => removePhoto(files, payload.id)));
  };

/**
 * Deletes the photos that a termination or a full disk left without a queue item. An attempt stores
 * its photo before its item, so this runs only while no session is open.
 */
const deleteOrphanedPhotos =
  () =>
  async (_dispatch, _getState, { files, keyValueStore }) =>
    removePhotosExcept(files, await listQueuedIds(keyValueStore));

export {
  addQueueItems,
  createQueueItems,
  deleteOrphanedPhotos,
  deleteQueueItems,
  isAttempt,
  isRejected,
  isWaiting,
  listQueueItems,
  loadQueueSummary,
  replaceQueueItems,
};
