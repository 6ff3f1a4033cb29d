import { AppError } from '../../src/errors.js';

// In each factory, `entries` is a Map of strings, or an object with its get, set, delete and keys.

const assertDiskSpace = deviceState => {
  if (deviceState.getState().isDiskFull) {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
};

const createFakeKeyValueStore = (deviceState, entries) => {
  const readValue = key => entries.get(key) ?? null;

  const writeValue = (key, value) => {
    if (typeof value !== 'string') {
      throw new TypeError(`The value for key "${key}" must be a string, not ${typeof value}`);
    }
    assertDiskSpace(deviceState);
    entries.set(key, value);
  };

  const deleteValue = key => {
    entries.delete(key);
  };

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async key => deleteValue(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async values => Object.entries(values).forEach(entry => writeValue(...entry)),
    removeMany: async keys => keys.forEach(deleteValue),
    getAllKeys: async () => [...entries.keys()],
  };
};

const createFakeKeychain = entries => ({
  getSecret: async name => entries.get(name) ?? null,
  setSecret: async (name, value) => {
    entries.set(name, value);
  },
  deleteSecret: async name => {
    entries.delete(name);
  },
  listSecretNames: async () => [...entries.keys()],
});

/** Each file is a data URI, which is also what the fake camera returns as its temporary path. */
const createFakeFiles = (deviceState, entries) => ({
  importFile: async (temporaryPath, name) => {
    assertDiskSpace(deviceState);
    entries.set(name, temporaryPath);
  },
  readBase64: async name => {
    const dataUri = entries.get(name);
    if (!dataUri) {
      throw new AppError('fileMissing');
    }
    return dataUri.split(',')[1];
  },
  getUri: name => entries.get(name) ?? 'data:,',
  deleteFile: async name => {
    entries.delete(name);
  },
  listFileNames: () => [...entries.keys()],
});

export { createFakeFiles, createFakeKeychain, createFakeKeyValueStore };
