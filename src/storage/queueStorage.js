import sortBy from 'lodash-es/sortBy.js';

import { loadValuesByPrefix } from './keyPrefixes.js';

const getPrefix = userId => `queue/${userId}/`;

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

export { loadQueueItems, removeQueueItems, saveQueueItems };
