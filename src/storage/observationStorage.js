import { loadValuesByPrefix, removeByPrefix } from './keyPrefixes.js';

// An observation is the state that a lock last reported to this phone over Bluetooth.
const PREFIX = 'observations/';

const loadObservations = keyValueStore => loadValuesByPrefix(keyValueStore, PREFIX);

const saveObservation = (keyValueStore, observation) =>
  keyValueStore.setItem(`${PREFIX}${observation.id}`, JSON.stringify(observation));

const removeObservations = keyValueStore => removeByPrefix(keyValueStore, PREFIX);

export { loadObservations, removeObservations, saveObservation };
