const MAX_DELIVERED_ID_COUNT = 200;

const getKey = userId => `deliveredNotifications/${userId}`;

const loadDeliveredIds = async (keyValueStore, userId) =>
  JSON.parse(await keyValueStore.getItem(getKey(userId))) ?? [];

const saveDeliveredIds = (keyValueStore, userId, ids) =>
  keyValueStore.setItem(getKey(userId), JSON.stringify(ids.slice(-MAX_DELIVERED_ID_COUNT)));

export { loadDeliveredIds, saveDeliveredIds };
