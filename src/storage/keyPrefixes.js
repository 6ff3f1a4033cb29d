const listKeys = async (keyValueStore, prefix) =>
  (await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix));

const loadValuesByPrefix = async (keyValueStore, prefix) => {
  const valuesByKey = await keyValueStore.getMany(await listKeys(keyValueStore, prefix));
  // A key that is removed between the two reads has the value null.
  return Object.values(valuesByKey)
    .filter(value => value !== null)
    .map(value => JSON.parse(value));
};

const removeByPrefix = async (keyValueStore, prefix) =>
  keyValueStore.removeMany(await listKeys(keyValueStore, prefix));

export { listKeys, loadValuesByPrefix, removeByPrefix };
