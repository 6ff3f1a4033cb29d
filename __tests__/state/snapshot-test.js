import times from 'lodash-es/times.js';

import { MAX_LOCKS_PER_ORGANIZATION, MINUTE_MS } from '../../functions/domain/limits.js';
import { buildLock, buildSnapshot, createSignedInStore } from '../../mocks/appStore.js';
import { recordLockStatus } from '../../src/redux/actions/connectionActions.js';
import { signOut } from '../../src/redux/actions/sessionActions.js';
import { refreshSnapshot } from '../../src/redux/actions/snapshotActions.js';

const UNLOCKED_BY_ANA = { state: 'unlocked', stateSequenceNumber: 5, userId: 'ana' };

let store;

beforeEach(async () => {
  store = await createSignedInStore();
  await completeRefresh(buildSnapshot());
});

const completeRefresh = snapshot => {
  store.callFunction.mockResolvedValueOnce(snapshot);
  return store.dispatch(refreshSnapshot(snapshot.orgId));
};

/** Returns a function that delivers the response. */
const startSlowRefresh = () => {
  let sendResponse;
  store.callFunction.mockReturnValueOnce(new Promise(resolve => (sendResponse = resolve)));
  const refresh = store.dispatch(refreshSnapshot());
  return snapshot => {
    sendResponse(snapshot);
    return refresh;
  };
};

test('a refresh does not put an older lock state over a newer local one', async () => {
  store.dispatch(recordLockStatus('gate', UNLOCKED_BY_ANA));

  await completeRefresh(buildSnapshot());

  expect(store.getState().locks.gate).toMatchObject({ state: 'unlocked', holderUserId: 'ana' });
});

test("on equal sequence numbers the server's holder wins", async () => {
  const transferredLock = buildLock({
    state: 'unlocked',
    stateSequenceNumber: 5,
    holderUserId: 'ben',
  });
  await completeRefresh(buildSnapshot({ locks: [transferredLock] }));

  store.dispatch(recordLockStatus('gate', UNLOCKED_BY_ANA));

  expect(store.getState().locks.gate.holderUserId).toBe('ben');
});

test('a slow response does not restore access that a later refresh removed', async () => {
  const finishSlowRefresh = startSlowRefresh();
  await completeRefresh(buildSnapshot({ locks: [] }));

  await finishSlowRefresh(buildSnapshot());

  expect(store.getState().locks).toEqual({});
});

test('a slow response does not undo a switch of organization', async () => {
  const finishSlowRefresh = startSlowRefresh();
  await completeRefresh(buildSnapshot({ orgId: 'south' }));

  await finishSlowRefresh(buildSnapshot());

  expect(store.getState().snapshot.orgId).toBe('south');
});

test('a response after sign-out stores no credentials', async () => {
  const finishSlowRefresh = startSlowRefresh();
  await store.dispatch(signOut());

  await finishSlowRefresh(buildSnapshot({ credentials: { gate: { credentialKey: 'a2V5' } } }));

  expect(await store.device.keychain.listSecretNames()).toEqual([]);
});

test('a suspension during a refresh does not shift the time', async () => {
  const finishSlowRefresh = startSlowRefresh();
  const snapshot = buildSnapshot();
  store.device.clock.advanceTime(60 * MINUTE_MS);

  await finishSlowRefresh(snapshot);

  expect(store.getState().snapshot.serverOffsetMs).toBe(0);
});

test("a phone whose clock is an hour fast takes the server's time", async () => {
  store.device.clock.advanceTime(60 * MINUTE_MS);

  await completeRefresh(buildSnapshot());

  expect(Math.round(store.getState().snapshot.serverOffsetMs / MINUTE_MS)).toBe(-60);
});

test('the largest snapshot is restored whole and in order after a restart', async () => {
  const locks = times(MAX_LOCKS_PER_ORGANIZATION, index =>
    buildLock({ id: `lock-${index}`, name: `Container ${index}` }),
  );
  const credentials = Object.fromEntries(locks.map(({ id }) => [id, { credentialKey: id }]));
  await completeRefresh(buildSnapshot({ locks: locks.toReversed(), credentials }));

  const restartedStore = await createSignedInStore(store.device);

  expect(Object.values(restartedStore.getState().locks)).toEqual(locks);
  expect(restartedStore.getState().snapshot.credentials).toEqual(credentials);
});
