// sessionStorage belongs to one tab and survives a reload, so each tab is a phone of its own.

const DEVICE_STATE_KEY = 'deviceState';

/** A Map-like view of the sessionStorage keys under `name`. */
const openTabStore = name => {
  const prefix = `${name}/`;
  return {
    get: key => sessionStorage.getItem(prefix + key),
    set: (key, value) => sessionStorage.setItem(prefix + key, value),
    delete: key => sessionStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};

const loadDeviceState = () => JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY));

// Shared files are left out because one export can exceed the storage quota.
const saveDeviceState = ({ sharedItems, ...state }) =>
  sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));

export { loadDeviceState, openTabStore, saveDeviceState };
