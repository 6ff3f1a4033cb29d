/**
 * Keeps the Firebase sign-in in a fake `keyValueStore`. It mirrors `getReactNativePersistence`,
 * which the SDK's Node and browser builds do not export.
 */
const createAuthPersistence = keyValueStore => {
  // The SDK ends each key with the app name, which differs between launches on one device.
  const removeAppName = key => key.slice(0, key.lastIndexOf(':'));

  return class {
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    _set(key, value) {
      return keyValueStore.setItem(removeAppName(key), JSON.stringify(value));
    }

    async _get(key) {
      return JSON.parse(await keyValueStore.getItem(removeAppName(key)));
    }

    _remove(key) {
      return keyValueStore.removeItem(removeAppName(key));
    }

    _addListener() {}

    _removeListener() {}
  };
};

export { createAuthPersistence };
