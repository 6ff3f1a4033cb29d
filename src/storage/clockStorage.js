const KEY = 'clockState';

const loadClockState = async keyValueStore => JSON.parse(await keyValueStore.getItem(KEY));

const saveClockState = (keyValueStore, clockState) =>
  keyValueStore.setItem(KEY, JSON.stringify(clockState));

export { loadClockState, saveClockState };
