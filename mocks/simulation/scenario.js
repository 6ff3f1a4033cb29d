import { flushQueue } from '../../src/redux/actions/uploadActions.js';
import { clearFaults, FAULTS, LATE_REQUEST_DELAY_MS } from './faults.js';
import { createJobsite } from './jobsite.js';
import { OPERATIONS } from './operations.js';
import { readOutcome } from './outcome.js';

// Longer than a search for a lock, a command's timeout and a connection's idle time.
const OPERATION_DURATION_MS = 13_000;

// The Firestore client does its I/O through these.
const REAL_TIMER_APIS = ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'];

const isLockBusy = lock => lock.getState().isConnected || lock.getState().isLatchMoving;

/** Lets `durationMs` pass, and then again for as long as a lock is in use. */
const passTime = async ({ locks, requestQueue, server }, durationMs) => {
  await requestQueue.executeRequests();
  do {
    server.clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
    await requestQueue.executeRequests();
  } while (locks.some(isLockBusy));
};

/** The lock at `lockIndex`, unless only another lock is in `preferredState`. */
const selectLock = (locks, { lockIndex = 0, preferredState }) =>
  [locks[lockIndex], ...locks].find(lock => lock.getState().state === preferredState) ??
  locks[lockIndex];

const runOperation = async (jobsite, operation) => {
  const { locks, oracle, phones, users } = jobsite;
  const { name, phoneIndex = 0, userIndex = 0, fault } = operation;
  const lock = selectLock(locks, operation);
  const context = { ...jobsite, lock, phone: phones[phoneIndex], user: users[userIndex] };

  const startAs = async (user, thunk) => {
    const phone = [context.phone, ...phones].find(candidate => candidate.users.includes(user));
    await phone.openAppAs(user);
    if (fault) {
      phone.scheduleFault(fault.stepIndex, () => FAULTS[fault.name]({ ...context, phone }));
    }
    phone.startThunk(thunk);
  };

  await OPERATIONS[name]({ ...context, startAs });
  await passTime(jobsite, OPERATION_DURATION_MS);
  oracle.setCause(null);
  if (fault) {
    clearFaults(context);
  }
};

/** Each user uploads their queue on each of their phones. Returns the badge counts afterward. */
const flushAllQueues = async ({ phones, requestQueue }) => {
  const badgeCounts = [];
  for (const phone of phones) {
    // The current user goes first: a sign-in recounts the queue, which would hide a wrong count.
    for (const user of new Set([phone.getUser(), ...phone.users])) {
      await phone.openAppAs(user);
      phone.startThunk(flushQueue());
      await requestQueue.executeRequests();
      badgeCounts.push(phone.getAppState().queue.waitingCount);
    }
  }
  return badgeCounts;
};

const listForEachPhone = ({ phones }, name) =>
  phones.map((_phone, phoneIndex) => ({ name, phoneIndex }));

/** The manager visits every lock, pending transfers expire, and every phone refreshes. */
const listFinalOperations = jobsite => [
  { name: 'refresh' },
  ...jobsite.locks.map((_lock, lockIndex) => ({ name: 'relayLog', lockIndex })),
  { name: 'uploadEvents' },
  { name: 'expireTransfers' },
  ...listForEachPhone(jobsite, 'refresh'),
];

const runOperations = async (jobsite, operations) => {
  for (const operation of operations) {
    await runOperation(jobsite, operation);
  }
};

const runOnFakeTimers = async (server, operations) => {
  jest.useFakeTimers({ doNotFake: REAL_TIMER_APIS });
  try {
    const jobsite = await createJobsite(server);
    await runOperations(jobsite, operations);
    await passTime(jobsite, LATE_REQUEST_DELAY_MS);
    const badgeCounts = await flushAllQueues(jobsite);
    await runOperations(jobsite, listFinalOperations(jobsite));
    const syncedStates = jobsite.phones.map(phone => phone.getAppState());
    await runOperations(jobsite, listForEachPhone(jobsite, 'restartApp'));
    const restoredStates = jobsite.phones.map(phone => phone.getAppState());
    return { ...jobsite, badgeCounts, appStates: [...syncedStates, ...restoredStates] };
  } finally {
    jest.useRealTimers();
  }
};

/**
 * Runs `operations` on a new jobsite, lets everything sync without faults and returns the outcome.
 * An index that an operation omits is 0: the manager, the manager's phone or the first lock.
 */
const runScenario = async (server, operations) =>
  readOutcome(await runOnFakeTimers(server, operations));

export { runScenario };
