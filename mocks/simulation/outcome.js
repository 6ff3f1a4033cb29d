import { loadValuesByPrefix } from '../../src/storage/keyPrefixes.js';
import { loadQueueItems } from '../../src/storage/queueStorage.js';
import { fetchPhoto, requestIdToken } from '../server/testPhotos.js';

// The server's side of an outcome is read through the functions, as the manager's app reads it.

const readAllPages = async (manager, functionName, input) => {
  const pages = [];
  let cursor = null;
  do {
    pages.push(await manager.callFunction(functionName, { ...input, cursor }));
    cursor = pages.at(-1).nextCursor;
  } while (cursor);
  return pages;
};

const readEvents = async ({ manager, server }, lockId, idToken) => {
  const readPhoto = async photoUrl =>
    (await fetchPhoto(server, photoUrl, idToken)).body.toString('base64');
  const addPhoto = async event => ({
    ...event,
    photoBase64: event.photoUrl && (await readPhoto(event.photoUrl)),
  });
  const pages = await readAllPages(manager, 'listEvents', { filters: { lockId } });
  return Promise.all(pages.flatMap(page => page.events).map(addPhoto));
};

const readLockOutcome = async (jobsite, { lockId, getState }, idToken) => {
  const { appStates, manager, oracle } = jobsite;
  const periodPages = await readAllPages(manager, 'listHolderPeriods', { lockId });
  return {
    transitions: oracle.listTransitions(lockId),
    expectedHolderId: oracle.getHolderId(lockId),
    physicalLock: getState(),
    serverLock: await manager.readLock(lockId),
    phoneLocks: appStates.map(appState => appState.locks[lockId]).filter(Boolean),
    events: await readEvents(jobsite, lockId, idToken),
    holderPeriods: periodPages.flatMap(page => page.periods).reverse(),
  };
};

const readPhoneOutcome = async ({ removedUsers }, { device }) => {
  const removedUserQueues = await Promise.all(
    removedUsers.map(({ userId }) => loadQueueItems(device.keyValueStore, userId)),
  );
  return {
    queueItems: await loadValuesByPrefix(device.keyValueStore, 'queue/'),
    removedUserItems: removedUserQueues.flat(),
    reportedErrors: device.getState().reportedErrors,
    fileNames: device.files.listFileNames(),
  };
};

/** Plain data about a jobsite that has synced: the oracle's account beside the system's. */
const readOutcome = async jobsite => {
  const { badgeCounts, effects, locks, manager, oracle, phones, server } = jobsite;
  const idToken = await requestIdToken(server, manager);
  return {
    badgeCounts,
    effects,
    transferIds: oracle.listTransfers().map(({ transferId }) => transferId),
    locks: await Promise.all(locks.map(lock => readLockOutcome(jobsite, lock, idToken))),
    phones: await Promise.all(phones.map(phone => readPhoneOutcome(jobsite, phone))),
  };
};

export { readOutcome };
