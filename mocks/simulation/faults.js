import { syncLock } from '../../src/redux/actions/connectionActions.js';
import { signOut } from '../../src/redux/actions/sessionActions.js';
import { refreshSnapshot } from '../../src/redux/actions/snapshotActions.js';
import { flushQueue } from '../../src/redux/actions/uploadActions.js';

// The app waits 10 s for a lock and 30 s for the server.
const LATE_LATCH_DELAY_MS = 11_000;
const SLOW_RESPONSE_DELAY_MS = 28_000;
const LATE_REQUEST_DELAY_MS = 45_000;

// A fault is injected between two steps of an operation, and is cleared when the operation ends.

const PHONE_FAULTS = {
  termination: ({ phone, recordEffect }) => {
    phone.terminateApp();
    recordEffect('termination');
  },
  fullDisk: ({ phone }) => phone.device.setState({ isDiskFull: true }),
};

const CONCURRENCY_FAULTS = {
  concurrentUpload: ({ phone }) => phone.startThunk(flushQueue()),
  concurrentRefresh: ({ phone }) => phone.startThunk(refreshSnapshot()),
  concurrentRelay: ({ phone, lock }) => phone.startThunk(syncLock(lock.lockId)),
  concurrentSignOut: ({ phone }) => phone.startThunk(signOut()),
};

const BLUETOOTH_FAULTS = {
  droppedConnection: ({ lock }) => lock.dropConnection(),
  dropBeforeCommand: ({ lock }) => lock.dropOnNextLatchCommand('before'),
  dropAfterCommand: ({ lock }) => lock.dropOnNextLatchCommand('after'),
  outOfRange: ({ lock }) => lock.setInRange(false),
  unresponsiveLock: ({ lock }) => lock.setResponding(false),
  lateLatch: ({ lock }) => lock.setResponseDelay(LATE_LATCH_DELAY_MS),
};

const NETWORK_FAULTS = {
  lostRequest: ({ phone }) => phone.setNetworkFault({ name: 'lostRequest', isRequestLost: true }),
  lostResponse: ({ phone }) =>
    phone.setNetworkFault({ name: 'lostResponse', isResponseLost: true }),
  lateRequest: ({ phone }) =>
    phone.setNetworkFault({ name: 'lateRequest', requestDelayMs: LATE_REQUEST_DELAY_MS }),
  slowResponse: ({ phone }) =>
    phone.setNetworkFault({ name: 'slowResponse', responseDelayMs: SLOW_RESPONSE_DELAY_MS }),
};

const FAULTS = { ...PHONE_FAULTS, ...CONCURRENCY_FAULTS, ...BLUETOOTH_FAULTS, ...NETWORK_FAULTS };

const clearFaults = ({ phones, lock }) => {
  phones.forEach(phone => phone.clearFaults());
  lock.dropOnNextLatchCommand(null);
  lock.setInRange(true);
  lock.setResponding(true);
  lock.setResponseDelay(0);
};

export {
  BLUETOOTH_FAULTS,
  clearFaults,
  CONCURRENCY_FAULTS,
  FAULTS,
  LATE_REQUEST_DELAY_MS,
  NETWORK_FAULTS,
};
