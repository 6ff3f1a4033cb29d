import { screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  findText,
  lockCurrentLock,
  openLock,
  pressButton,
  unlockCurrentLock,
  waitForSync,
} from '../../mocks/app/interactions.js';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
});

const signInAndGoOffline = async options => {
  const phone = await signInOnPhone(yard, ana, options);
  await phone.terminateApp();
  phone.setState({ networkMode: 'airplane' });
  return phone;
};

test.each(['airplane', 'silent', 'captivePortal'])(
  'a cold start in network mode %s reaches My Locks and unlocks',
  async networkMode => {
    const phone = await signInAndGoOffline();
    phone.setState({ networkMode });

    await phone.launchApp();
    await openLock('Main Gate');
    await unlockCurrentLock();

    expect(yard.gate.hardware.getState()).toMatchObject({ state: 'unlocked', userId: ana.userId });
  },
);

test('the screen says until when offline access lasts', async () => {
  const phone = await signInAndGoOffline();

  await phone.launchApp();

  expect(await findText(/^No signal\. Works offline until \w{3} \d/)).toBeVisible();
});

test('after 24 hours offline, unlocking needs a refresh', async () => {
  const phone = await signInAndGoOffline();
  yard.clock.advanceTime(DAY_MS + MINUTE_MS);
  await phone.launchApp();
  await openLock('Main Gate');

  await pressButton('Unlock');

  await screen.findByLabelText('Sync: 1 event waiting');
  expect(await findText(/Offline access has run out/)).toBeVisible();
  expect(yard.gate.hardware.getState().commandCounts.unlock).toBe(0);
});

test('a Refresh that fails says why', async () => {
  const phone = await signInAndGoOffline();
  yard.clock.advanceTime(DAY_MS + MINUTE_MS);
  await phone.launchApp();

  await pressButton('Refresh');

  expect(await findText(/Can't reach Yardkey/)).toBeVisible();
});

test('an unreadable snapshot is replaced at the next launch', async () => {
  const phone = await signInOnPhone(yard, ana);
  await phone.terminateApp();
  await phone.keyValueStore.setItem('snapshot/header', '{');

  await phone.launchApp();

  expect(await findText('Main Gate')).toBeVisible();
});

test('after 24 hours offline, locking still works', async () => {
  await ana.unlock(yard.gate.id);
  const phone = await signInAndGoOffline();
  yard.clock.advanceTime(DAY_MS + MINUTE_MS);
  await phone.launchApp();
  await openLock('Main Gate');

  await lockCurrentLock();

  expect(yard.gate.hardware.getState().state).toBe('locked');
});

test("setting the phone's clock back requires a refresh", async () => {
  const phone = await signInAndGoOffline({ clock: createFakeClock() });

  phone.clock.advanceTime(-10 * MINUTE_MS);
  await phone.launchApp();

  expect(await findText(/clock was set back/)).toBeVisible();
});

test('a lock that was closed by hand opens for the next worker, who is offline', async () => {
  const ben = await yard.addWorker('Ben');
  await ben.unlock(yard.gate.id);
  const phone = await signInAndGoOffline();
  yard.gate.hardware.closeByHand();
  await phone.launchApp();
  await openLock('Main Gate');

  await unlockCurrentLock();

  phone.setState({ networkMode: 'online' });
  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([
    { action: 'unlock', userId: ben.userId },
    { action: 'lock', accessMethod: 'manual', userId: null },
    { action: 'unlock', userId: ana.userId },
  ]);
});

test('an offline phone names a holder that the server has not told it about', async () => {
  const phone = await signInAndGoOffline();
  await (await yard.addWorker('Ben')).unlock(yard.gate.id);
  await phone.launchApp();

  await openLock('Main Gate');

  expect(await screen.findByLabelText('Responsible: Ben')).toBeVisible();
});

test('a worker whose access was revoked while they held a lock offline can still lock it', async () => {
  const phone = await signInAndGoOffline();
  await phone.launchApp();
  await openLock('Main Gate');
  await unlockCurrentLock();
  const [permission] = await yard.listPermissions(ana);
  await yard.manager.callFunction('revokePermission', { permissionId: permission.id });

  phone.setState({ networkMode: 'online' });
  // The revocation reaches the lock only through a refreshed snapshot that still has that lock.
  await waitFor(() => expect(yard.gate.hardware.getState().revocations).toHaveLength(1));
  await pressButton('Lock');

  await waitFor(() => expect(yard.gate.hardware.getState().state).toBe('locked'));
});

test('the lock refuses a removed offline worker once a refreshed phone has connected', async () => {
  const phone = await signInAndGoOffline();
  await yard.manager.callFunction('removeMember', { userId: ana.userId });
  const otherPhone = await signInOnPhone(yard, await yard.addWorker('Ben'));
  await openLock('Main Gate');
  await waitFor(() => expect(yard.gate.hardware.getState().revocations).toHaveLength(1));
  await otherPhone.terminateApp();
  await phone.launchApp();
  await openLock('Main Gate');

  await pressButton('Unlock');

  expect(await findText('Denied: your access to this lock was revoked.')).toBeVisible();
});

test("an online phone corrects the lock's clock", async () => {
  yard.gate.hardware.setClockDrift(2 * DAY_MS);
  await signInOnPhone(yard, ana);
  await openLock('Main Gate');
  await waitFor(() => expect(yard.gate.hardware.getState().lastSequenceNumber).toBe(1));

  await unlockCurrentLock();

  expect(yard.clock.getNow() - yard.gate.hardware.getState().stateChangedAt).toBeGreaterThanOrEqual(
    0,
  );
});

test('when Firebase has lost the sign-in, the app unlocks and syncs after a new sign-in', async () => {
  const phone = await signInOnPhone(yard, ana);
  await phone.getAppProcess().services.backend.signOut();
  await openLock('Main Gate');
  await unlockCurrentLock();

  await pressButton('Sign in');

  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([{ action: 'unlock', userId: ana.userId }]);
});
