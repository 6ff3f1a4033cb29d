import { screen, within } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  findText,
  lockCurrentLock,
  openLock,
  openTab,
  pressButton,
  signOutFromSettings,
  unlockCurrentLock,
  waitForServer,
  waitForSync,
} from '../../mocks/app/interactions.js';

let yard;
let ana;
let phone;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
  phone = await signInOnPhone(yard, ana);
  await openLock('Main Gate');
});

const unlockAndLockOffline = async () => {
  phone.setState({ networkMode: 'airplane' });
  await unlockCurrentLock();
  await lockCurrentLock();
};

test('the badge shows 2 after an offline unlock and lock, and both upload on reconnect', async () => {
  await unlockAndLockOffline();
  expect(
    within(await screen.findByLabelText('Sync: 2 events waiting')).getByText('2'),
  ).toBeVisible();

  phone.setState({ networkMode: 'online' });

  expect(within(await waitForSync()).getByText('0')).toBeVisible();
  expect(await yard.listEvents()).toMatchObject([{ action: 'unlock' }, { action: 'lock' }]);
});

test('the queue survives a restart and lists what is waiting', async () => {
  await unlockAndLockOffline();

  await phone.restartApp();
  await pressButton('Sync: 2 events waiting');

  expect(await findText('Unlocked Main Gate')).toBeVisible();
  expect(screen.getByText('Locked Main Gate')).toBeVisible();
});

test('a queued event shows in Activity as waiting', async () => {
  phone.setState({ networkMode: 'airplane' });
  await unlockCurrentLock();

  await pressButton('Back');
  await openTab('Activity');

  expect(await findText('Main Gate · waiting to sync')).toBeVisible();
});

test('an offline unlock still shows after a restart', async () => {
  phone.setState({ networkMode: 'airplane' });
  await unlockCurrentLock();

  await phone.restartApp();

  expect(await findText('You are responsible for')).toBeVisible();
});

test("a shared phone keeps one worker's events until that worker signs in again", async () => {
  const ben = await yard.addWorker('Ben');
  await unlockAndLockOffline();
  await pressButton('Back');
  await signOutFromSettings();

  phone.setState({ networkMode: 'online', account: ben.account });
  await pressButton('Continue with Google');
  await waitForSync();
  await signOutFromSettings();
  expect(await yard.listEvents()).toEqual([]);

  phone.setState({ account: ana.account });
  await pressButton('Continue with Google');
  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([{ userId: ana.userId }, { userId: ana.userId }]);
});

test('signing out warns about unsent events', async () => {
  await unlockAndLockOffline();
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(await findText(/You have 2 unsent events/)).toBeVisible();
});

test('an item that the server refuses leaves the queue and shows its reason', async () => {
  phone.setState({ networkMode: 'airplane' });
  yard.gate.hardware.dropOnNextLatchCommand('before');
  await pressButton('Unlock');
  await findText(/The connection dropped/);
  await yard.manager.callFunction('removeMember', { userId: ana.userId });

  phone.setState({ networkMode: 'online' });
  await pressButton('1 not accepted');

  expect(await findText("Denied. You're no longer on this team.")).toBeVisible();
  expect(screen.queryByText('Retry now')).toBeNull();
});

test('a full disk refuses an unlock before any command', async () => {
  phone.setState({ isDiskFull: true });

  await pressButton('Unlock');

  await findText(/no room to record it/);
  expect(yard.gate.hardware.getState().commandCounts.unlock).toBe(0);
});

test('a full disk does not prevent locking', async () => {
  await unlockCurrentLock();
  phone.setState({ isDiskFull: true });

  await lockCurrentLock();

  expect(yard.gate.hardware.getState().state).toBe('locked');
});

test.each([
  ['opens after the timeout', hardware => hardware.setResponseDelay(11_000)],
  ['opens and drops the connection', hardware => hardware.dropOnNextLatchCommand('after')],
])('a lock that %s gets a failed event, its unlock and its holder', async (_name, injectFault) => {
  injectFault(yard.gate.hardware);

  await unlockCurrentLock();

  await waitForServer(async () =>
    expect((await yard.listEvents()).map(event => event.result).sort()).toEqual([
      'failed',
      'success',
    ]),
  );
  expect((await yard.readServerLock()).holderUserId).toBe(ana.userId);
});
