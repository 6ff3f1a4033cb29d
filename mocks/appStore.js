import { createFakeDevice } from '../dev/fakes/fakeDevice.js';
import { createFakePushService } from '../dev/fakes/fakePushService.js';
import { createLockTransport } from '../src/lock/lockTransport.js';
import { restoreSession } from '../src/redux/actions/sessionActions.js';
import { createAppStore } from '../src/redux/store.js';
import { saveSessionUser } from '../src/storage/sessionStorage.js';

const USER_ID = 'ana';

const buildLock = fields => ({
  id: 'gate',
  siteId: 'site',
  name: 'Main Gate',
  state: 'locked',
  stateSequenceNumber: 4,
  holderUserId: null,
  retiredAt: null,
  ...fields,
});

const buildSnapshot = fields => ({
  orgId: 'north',
  serverTime: Date.now(),
  sites: [],
  locks: [buildLock()],
  credentials: {},
  ...fields,
});

/** A signed-in store whose server is the mock `callFunction`, for responses that need scripting. */
const createSignedInStore = async (device = createFakeDevice()) => {
  const callFunction = jest.fn();
  const store = createAppStore({
    ...device,
    backend: { callFunction, signOut: jest.fn() },
    lockTransport: createLockTransport({ createBleManager: jest.fn() }),
    push: createFakePushService(device),
  });
  await saveSessionUser(device.keyValueStore, { userId: USER_ID });
  await store.dispatch(restoreSession());
  return { ...store, callFunction, device };
};

export { buildLock, buildSnapshot, createSignedInStore, USER_ID };
