const KEY = 'session';

const loadSessionUser = async keyValueStore => JSON.parse(await keyValueStore.getItem(KEY));

const saveSessionUser = (keyValueStore, user) => keyValueStore.setItem(KEY, JSON.stringify(user));

const removeSessionUser = keyValueStore => keyValueStore.removeItem(KEY);

export { loadSessionUser, removeSessionUser, saveSessionUser };
