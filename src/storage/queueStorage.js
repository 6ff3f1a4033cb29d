import sortBy from 'lodash-es/sortBy.js';

import { listKeys, loadValuesByPrefix } from './keyPrefixes.js';

const PREFIX = 'queue/';

const getPrefix = userId => `${PREFIX}${userId}/`;

// One key per item keeps the cost of an append independent of the queue's length.
const getKey = (userId, item) => `${getPrefix(userId)}${item.payload.id}`;

const loadQueueItems = async (keyValueStore, userId) =>
  sortBy(await loadValuesByPrefix(keyValueStore, getPrefix(userId)), 'index');

const saveQueueItems = (keyValueStore, userId, items) =>
  keyValueStore.setMany(
    Object.fromEntries(items.map(item => [getKey(userId, item), JSON.stringify(item)])),
  );

const removeQueueItems = (keyValueStore, userId, items) =>
  keyValueStore.removeMany(items.map(item => getKey(userId, item)));

/** The payload ids in every user's queue. */
const listQueuedIds = async keyValueStore =>
  (await listKeys(keyValueStore, PREFIX)).map(key => key.split('/').at(-1));

export { listQueuedIds, loadQueueItems, removeQueueItems, saveQueueItems };
